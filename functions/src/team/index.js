import { z } from 'zod';
import { emailInputSchema } from '../../../src/domain/forms/inputSchemas';
import { idSchema } from '../../../src/domain/records/fieldSchemas';
import { accessFormSchema, invitationFormSchema } from '../../../src/domain/team/formSchema';
import { isOwner } from '../../../src/domain/team/roles';
import { defineCallable } from '../common/callable';
import { deleteInvitation } from './invitations';
import { inviteMember } from './inviteMember';
import { leaveStable, removeMember, transferOwnership, updateMember } from './members';
import { acceptInvite, declineInvite, listInvites } from './receivedInvitations';

const stableSchema = z.object({ stableId: idSchema });

function defineOwnerCallable(parameterSchemas, handleCall) {
  return defineCallable({ schema: stableSchema.extend(parameterSchemas), isAllowed: isOwner }, handleCall);
}

export function createTeamFunctions({ mailTransport, appDownloadUrl }) {
  return {
    inviteMember: defineOwnerCallable(invitationFormSchema.shape, (parameters, caller) =>
      inviteMember(parameters, { ...caller, mailTransport, appDownloadUrl }),
    ),
    revokeInvite: defineOwnerCallable({ email: emailInputSchema }, deleteInvitation),
    updateMember: defineOwnerCallable({ ...accessFormSchema.shape, userId: idSchema }, updateMember),
    removeMember: defineOwnerCallable({ userId: idSchema }, removeMember),
    transferOwnership: defineOwnerCallable({ userId: idSchema }, transferOwnership),
    leaveStable: defineCallable({ schema: stableSchema, isAllowed: () => true }, leaveStable),
    listInvites: defineCallable({ schema: z.object({}) }, listInvites),
    acceptInvite: defineCallable({ schema: stableSchema }, acceptInvite),
    declineInvite: defineCallable({ schema: stableSchema }, declineInvite),
  };
}
