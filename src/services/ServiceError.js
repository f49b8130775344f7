const TRANSIENT_CODES = [
  'unreachable',
  'unavailable',
  'unauthorized',
  'canceled',
];

/** A failed service call. `details` is the rest of the server's error object. */
export class ServiceError extends Error {
  constructor({ code, message, status, ...details }) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** True if the same call can succeed after a reconnect or a new sign-in. */
  get isTransient() {
    return TRANSIENT_CODES.includes(this.code);
  }
}

/** An error without a `code` is a defect, which the generic message on screen would hide. */
export const logUnexpectedError = error => {
  if (!error.code) console.error(error);
};
