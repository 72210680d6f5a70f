/** An expected failure. Its `message` is written for the user and is displayed unchanged. */
export class UserFacingError extends Error {
  constructor(message, { code = 'failed-precondition', details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'UserFacingError';
    this.code = code;
    this.details = details;
  }
}

/** Returns display text for `error`. The message of an unexpected error is technical, so it is withheld. */
export function getUserMessage(error) {
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Please try again.';
}
