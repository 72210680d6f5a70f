import { getOwnerScope } from '../records/scopes';
import { CONTACT_TYPE_LABELS, contactSchema, MEMBER_CONTACT_TYPES } from './schema';

export const contacts = {
  schema: contactSchema,
  getScope: (membership) =>
    membership.role === 'member' ? [['type', 'in', MEMBER_CONTACT_TYPES]] : getOwnerScope(membership),
  tombstoneFields: ['type'],
  getTitle: (contact) => contact.name,
  displayFields: {
    name: { label: 'Name' },
    type: { label: 'Type', valueLabels: CONTACT_TYPE_LABELS },
    company: { label: 'Company' },
    phone: { label: 'Phone' },
    email: { label: 'Email' },
    notes: { label: 'Notes' },
    horseIds: { label: 'Linked horses', collection: 'horses' },
  },
};
