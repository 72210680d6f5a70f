import { z } from 'zod';
import { idSchema, makeEnum, makeList } from '../records/fieldSchemas';
import { ROLE_LABELS } from './roles';

export const FORMER_MEMBER_NAME = 'Former member';

export const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: makeEnum(ROLE_LABELS),
  sharedHorseIds: makeList(idSchema),
  status: z.enum(['active', 'removed']).default('active'),
});
