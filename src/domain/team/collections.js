import { FULL_SCOPE } from '../records/scopes';
import { memberSchema } from './schema';

export const members = {
  schema: memberSchema,
  getScope: () => FULL_SCOPE,
  tombstoneFields: [],
  getTitle: (member) => member.displayName,
};
