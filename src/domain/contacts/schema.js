import { z } from 'zod';
import { idSchema, makeEnum, makeList, optionalTextSchema } from '../records/fieldSchemas';

export const CONTACT_TYPE_LABELS = {
  client: 'Client',
  supplier: 'Supplier',
  team: 'Team',
  serviceProvider: 'Service provider',
  other: 'Other',
};
export const MEMBER_CONTACT_TYPES = ['serviceProvider', 'supplier', 'team'];

export function describeContactReaders(type) {
  return MEMBER_CONTACT_TYPES.includes(type)
    ? 'Riders and stable hands can see contacts of this type.'
    : 'Only you can see contacts of this type.';
}

export const contactSchema = z.object({
  name: z.string().min(1),
  type: makeEnum(CONTACT_TYPE_LABELS),
  company: optionalTextSchema,
  phone: optionalTextSchema,
  email: optionalTextSchema,
  notes: optionalTextSchema,
  horseIds: makeList(idSchema),
});
