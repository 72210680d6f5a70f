import { httpsCallable } from 'firebase/functions';
import { UserFacingError } from '../domain/errors';
import { createConnectionError } from './requests';

// The SDK reports a failed fetch as "internal". The functions attach `userMessage` to their own errors.
const CONNECTION_ERROR_CODES = ['functions/internal', 'functions/unavailable', 'functions/deadline-exceeded'];

/** Returns `callFunction(name, parameters)`, which resolves to the result of that callable. */
export function createFunctionCaller(functions) {
  return async function callFunction(name, parameters = {}) {
    try {
      const { data } = await httpsCallable(functions, name)(parameters);
      return data;
    } catch (error) {
      if (error.details?.userMessage) {
        const code = error.code.replace('functions/', '');
        throw new UserFacingError(error.details.userMessage, { code, details: error.details, cause: error });
      }
      throw CONNECTION_ERROR_CODES.includes(error.code) ? createConnectionError(error) : error;
    }
  };
}
