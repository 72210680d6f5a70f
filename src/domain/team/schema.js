import { z } from 'zod';
import {
  flagSchema,
  idSchema,
  instantSchema,
  makeEnum,
  makeList,
  makeOptional,
} from '../records/fieldSchemas';
import { ASSIGNABLE_ROLES, ROLE_LABELS } from './roles';

export const FORMER_MEMBER_NAME = 'Former member';

export const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: makeEnum(ROLE_LABELS),
  sharedHorseIds: makeList(idSchema),
  status: z.enum(['active', 'removed']).default('active'),
  // When the invitation was accepted. It is null for the member who created the stable.
  joinedAt: makeOptional(instantSchema),
});

/** A Membership while its status is "invited". */
export const invitationSchema = z.object({
  inviteEmail: z.string(),
  role: z.enum(ASSIGNABLE_ROLES),
  sharedHorseIds: makeList(idSchema),
  status: z.literal('invited').default('invited'),
  invitedBy: idSchema,
  expiresAt: instantSchema,
  hasMailFailed: flagSchema,
});
