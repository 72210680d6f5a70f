import { createStableFunctions } from './stables';

/** Returns every Cloud Function by name. `dependencies` is `{ mailTransport, pushTransport, objectStorage }`. */
export function createFunctions(dependencies) {
  return {
    ...createStableFunctions(dependencies),
  };
}
