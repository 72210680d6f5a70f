import { isOwner, isStaff } from '../../domain/team/roles';
import { ContactDetailScreen } from '../../screens/contacts/ContactDetailScreen';
import { ContactEditScreen } from '../../screens/contacts/ContactEditScreen';
import { ContactsScreen } from '../../screens/contacts/ContactsScreen';
import { ContactImportScreen } from '../../screens/contacts/import/ContactImportScreen';

export const CONTACT_ROUTES = [
  { name: 'Contacts', component: ContactsScreen, isAllowed: isStaff },
  { name: 'ContactDetail', component: ContactDetailScreen, isAllowed: isStaff },
  { name: 'ContactEdit', component: ContactEditScreen, isModal: true, isAllowed: isOwner },
  { name: 'ContactImport', component: ContactImportScreen, isAllowed: isOwner },
];
