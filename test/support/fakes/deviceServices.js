import { createFakeDeviceContacts } from '../../../dev/fakes/deviceContacts';
import { createFakePush } from '../../../dev/fakes/push';
import { createFakeSocialSignIn } from '../../../dev/fakes/socialSignIn';
import { createRandomId } from '../../../dev/seed/buildRecord';
import { createFakeDocuments } from './documents';
import { createMediaServices } from './mediaServices';
import { createMemoryStorage } from './memoryStorage';
import { createObservable } from './observable';

/** Returns fakes of every service that is not Firebase. */
export function createDeviceServices(firebaseServices) {
  return {
    storage: createMemoryStorage(),
    network: createObservable(true),
    createId: createRandomId,
    deviceContacts: createFakeDeviceContacts(),
    documents: createFakeDocuments(),
    push: createFakePush(),
    socialSignIn: createFakeSocialSignIn(),
    ...createMediaServices(firebaseServices),
  };
}
