import { z } from 'zod';
import { makeOptionalTextInput, makeRequiredTextInput } from '../forms/inputSchemas';
import { makeEnum } from '../records/fieldSchemas';
import { TACK_TYPE_LABELS } from './schema';

export const tackFormSchema = z.object({
  type: makeEnum(TACK_TYPE_LABELS, 'Choose a type.'),
  description: makeRequiredTextInput(200, 'Describe this item, such as its make or colour.'),
  size: makeOptionalTextInput(40),
});

export function toTackFormValues(tackItem) {
  return {
    type: tackItem.type ?? 'saddle',
    description: tackItem.description ?? '',
    size: tackItem.size ?? '',
  };
}

/** A row of the tack list in Horse Edit. `tackItemId` is null for a new item. */
export const tackRowSchema = tackFormSchema.extend({ tackItemId: z.string().nullable() });

export function toTackRow(tackItem) {
  return { ...toTackFormValues(tackItem), tackItemId: tackItem.id ?? null };
}
