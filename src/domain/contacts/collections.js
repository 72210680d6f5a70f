import { getManagerScope } from '../records/scopes';
import { contactSchema, MEMBER_CONTACT_TYPES } from './schema';

export const contacts = {
  schema: contactSchema,
  getScope: (membership) =>
    membership.role === 'member' ? [['type', 'in', MEMBER_CONTACT_TYPES]] : getManagerScope(membership),
  tombstoneFields: ['type'],
  getTitle: (contact) => contact.name,
};
