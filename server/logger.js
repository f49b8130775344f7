import pino from 'pino';

// pg and nodemailer attach row values, clients and recipients to errors, so only these keys are logged.
const serializeError = ({ name, code, stack }) => ({ name, code, stack });

export const createLogger = ({ level = 'info', destination } = {}) =>
  pino({ level, serializers: { err: serializeError } }, destination);
