import { UserFacingError } from '../domain/errors';

export function createConnectionError(cause) {
  return new UserFacingError('This needs a connection. Check your signal and try again.', {
    code: 'unavailable',
    cause,
  });
}

/** Rejects with a connection error if `request` is unsettled after `timeoutMs`. It can still take effect. */
export function applyTimeout(request, timeoutMs) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(createConnectionError(new Error(`request exceeded timeoutMs ${timeoutMs}`))),
      timeoutMs,
    );
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timer));
}
