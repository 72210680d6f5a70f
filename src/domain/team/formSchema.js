import { z } from 'zod';
import { emailInputSchema } from '../forms/inputSchemas';
import { idSchema } from '../records/fieldSchemas';
import { formatInteger } from '../text/format';
import { ASSIGNABLE_ROLES } from './roles';

const MAX_SHARED_HORSES = 2000;

export const accessFormSchema = z.object({
  role: z.enum(ASSIGNABLE_ROLES, 'Choose Member or Limited.'),
  sharedHorseIds: z
    .array(idSchema)
    .max(MAX_SHARED_HORSES, `Share ${formatInteger(MAX_SHARED_HORSES)} horses or fewer.`)
    .nullish()
    .transform((horseIds) => horseIds ?? []),
});

export const invitationFormSchema = accessFormSchema.extend({ email: emailInputSchema });
