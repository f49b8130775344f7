import { isConnectionError } from '../db/database.js';

/** An expected failure. The app translates `errors.<code>`; `message` is for developers. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export class NotFoundError extends ApiError {
  constructor(entityName) {
    super(404, 'notFound', `${entityName} not found`);
  }
}

/** A member has more than `max` of `entityName`. */
export class CountLimitError extends ApiError {
  constructor(code, entityName, max) {
    super(409, code, `${entityName} count exceeds ${max}`, { max });
  }
}

const describeField = ([path, { code, ...values }]) =>
  [
    `${path}: ${code}`,
    ...Object.entries(values).map(([name, value]) => `${name} ${value}`),
  ].join(', ');

/** `fields` maps each field path to a validation message, `{ code, ...values }`. */
export class InputError extends ApiError {
  constructor(fields) {
    super(
      400,
      'invalidInput',
      `Invalid input (${Object.entries(fields).map(describeField).join('; ')})`,
      { fields },
    );
  }
}

/** Maps any thrown `error` to an ApiError, and logs the unexpected ones. */
export const toApiError = (error, logger) => {
  if (error instanceof ApiError) return error;
  if (error.status === 413)
    return new ApiError(
      413,
      'requestTooLarge',
      `Request body exceeds ${error.limit} bytes`,
    );
  if (error.status >= 400 && error.status < 500)
    return new ApiError(
      400,
      'invalidInput',
      'Malformed request URL or JSON body',
    );
  logger.error({ err: error }, 'request failed');
  if (isConnectionError(error))
    return new ApiError(503, 'unavailable', 'Database unavailable');
  return new ApiError(500, 'internal', 'Internal server error');
};
