import { createRandomId } from '../../../dev/seed/buildRecord';
import { createMemoryStorage } from './memoryStorage';
import { createObservable } from './observable';

/** Returns fakes of every service that is not Firebase. */
export function createDeviceServices() {
  return {
    storage: createMemoryStorage(),
    network: createObservable(true),
    createId: createRandomId,
  };
}
