import { FULL_SCOPE, getOwnerScope } from '../records/scopes';
import { invitationSchema, memberSchema } from './schema';

export const members = {
  schema: memberSchema,
  getScope: () => FULL_SCOPE,
  tombstoneFields: [],
  getTitle: (member) => member.displayName,
};

export const invitations = {
  schema: invitationSchema,
  getScope: getOwnerScope,
  tombstoneFields: [],
  hasDeterministicIds: true,
  getTitle: (invitation) => invitation.inviteEmail,
};
