import { z } from 'zod';
import {
  emailInputSchema,
  makeOptionalTextInput,
  makeRequiredTextInput,
  phoneInputSchema,
} from '../forms/inputSchemas';
import { makeEnum } from '../records/fieldSchemas';
import { CONTACT_TYPE_LABELS } from './schema';

export const MAX_CONTACT_NAME_LENGTH = 120;

export const contactFormSchema = z.object({
  name: makeRequiredTextInput(MAX_CONTACT_NAME_LENGTH, 'Enter a name.'),
  type: makeEnum(CONTACT_TYPE_LABELS, 'Choose a type.'),
  company: makeOptionalTextInput(MAX_CONTACT_NAME_LENGTH),
  phone: phoneInputSchema,
  email: makeOptionalTextInput(254).pipe(emailInputSchema.nullable()),
  notes: makeOptionalTextInput(4000),
  horseIds: z.array(z.string()).max(2000, 'Link 2,000 horses or fewer.'),
});

/** The default `type` is one that only the owner can read. */
export function toContactFormValues({ name, type = 'client', company, phone, email, notes, horseIds = [] }) {
  return {
    name: name ?? '',
    type,
    company: company ?? '',
    phone: phone ?? '',
    email: email ?? '',
    notes: notes ?? '',
    horseIds,
  };
}
