import { createAccountFunctions } from './accounts';
import { createChatFunctions } from './chat';
import { createHorseFunctions } from './horses';
import { createMediaFunctions } from './media';
import { createNoteFunctions } from './notes';
import { createNotificationFunctions } from './notifications';
import { createSalesFunctions } from './sales';
import { createStableFunctions } from './stables';
import { createTaskFunctions } from './tasks';
import { createTeamFunctions } from './team';

/**
 * Returns every Cloud Function by name.
 * `dependencies` is `{ mailTransport, pushTransport, objectStorage, publicBaseUrl, appDownloadUrl }`.
 */
export function createFunctions(dependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createChatFunctions(dependencies),
    ...createHorseFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createNoteFunctions(dependencies),
    ...createNotificationFunctions(dependencies),
    ...createSalesFunctions(dependencies),
    ...createStableFunctions(dependencies),
    ...createTaskFunctions(dependencies),
    ...createTeamFunctions(dependencies),
  };
}
