import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  EmptyState,
  FloatingButton,
  GroupedList,
  NavigationBar,
  NoMatchState,
  Screen,
  ScreenBlock,
  ScreenHeader,
  ScreenSkeleton,
  SearchField,
} from '../../components/ui';
import { formatCount } from '../../domain/text/format';
import { searchEntries } from '../../domain/text/search';
import { selectContactEntries } from '../../store/contacts/selectors';
import { selectIsLoaded } from '../../store/records/selectors';
import { selectIsOwner } from '../../store/session/selectors';
import { ContactRow } from './ContactRow';

// The vet and the farrier come first, because they are needed in a hurry.
const SECTION_TITLE_BY_TYPE = {
  serviceProvider: 'Service providers',
  client: 'Clients',
  supplier: 'Suppliers',
  team: 'Team',
  other: 'Other',
};

const renderItem = ({ contact }) => <ContactRow contact={contact} />;

function ContactList({ entries }) {
  const [query, setQuery] = useState('');
  const matches = searchEntries(entries, query);
  const sections = Object.entries(SECTION_TITLE_BY_TYPE).map(([type, title]) => ({
    title,
    items: matches.filter(({ contact }) => contact.type === type),
    renderItem,
  }));
  return (
    <>
      <ScreenBlock>
        <SearchField
          label="Search contacts"
          placeholder="Name, company or number"
          value={query}
          onChange={setQuery}
        />
      </ScreenBlock>
      {matches.length > 0 ? (
        <GroupedList sections={sections} />
      ) : (
        <NoMatchState title="No contacts match" onClear={() => setQuery('')} />
      )}
    </>
  );
}

function ContactsEmptyState() {
  const navigation = useNavigation();
  const isOwner = useSelector(selectIsOwner);
  const isLoaded = useSelector((state) => selectIsLoaded(state, 'contacts'));

  if (!isLoaded) {
    return <ScreenSkeleton imageSize={40} />;
  }
  if (!isOwner) {
    return (
      <EmptyState
        title="No contacts yet"
        message="Ask your manager to add the vet, the farrier and your suppliers."
      />
    );
  }
  return (
    <EmptyState title="No contacts yet" message="Keep your vet, farrier, suppliers and clients one tap away.">
      <Button title="Add a contact" icon="plus" onPress={() => navigation.navigate('ContactEdit')} />
      <Button
        title="Import from device"
        variant="plain"
        onPress={() => navigation.navigate('ContactImport')}
      />
    </EmptyState>
  );
}

export function ContactsScreen({ navigation }) {
  const entries = useSelector(selectContactEntries);
  const hasContacts = entries.length > 0;
  const hasListActions = useSelector(selectIsOwner) && hasContacts;

  return (
    <Screen>
      <NavigationBar>
        {hasListActions && (
          <Button
            title="Import from device"
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('ContactImport')}
          />
        )}
      </NavigationBar>
      <ScreenHeader title="Contacts" subtitle={hasContacts && formatCount(entries.length, 'contact')} />
      <SyncBanner />
      {hasContacts ? <ContactList entries={entries} /> : <ContactsEmptyState />}
      {hasListActions && (
        <FloatingButton label="Add a contact" onPress={() => navigation.navigate('ContactEdit')} />
      )}
    </Screen>
  );
}
