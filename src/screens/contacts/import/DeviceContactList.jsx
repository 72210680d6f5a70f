import { memo, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Avatar,
  Badge,
  CheckCircle,
  GroupedList,
  ListRow,
  NoMatchState,
  ScreenBlock,
  SearchField,
} from '../../../components/ui';
import { createSavedPredicate } from '../../../domain/contacts/deviceImport';
import { joinDetails } from '../../../domain/text/format';
import { searchEntries } from '../../../domain/text/search';
import { selectContacts } from '../../../store/contacts/selectors';

const DeviceContactRow = memo(function DeviceContactRow({ contact, isSaved, isSelected, onToggle }) {
  const { name, company, phone, email } = contact;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      label={name}
      title={name}
      subtitle={joinDetails([phone ?? email, company])}
      subtitleLineCount={1}
      leading={<Avatar name={name} />}
      trailing={
        isSaved ? <Badge label="Saved" icon="check" tone="primary" /> : <CheckCircle isChecked={isSelected} />
      }
      hasChevron={false}
      onPress={isSaved ? undefined : () => onToggle(contact.id)}
    />
  );
});

export function DeviceContactList({ entries, selectedIds, onToggle }) {
  const savedContacts = useSelector(selectContacts);
  const isSaved = useMemo(() => createSavedPredicate(savedContacts), [savedContacts]);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchEntries(entries, query), [entries, query]);

  const renderItem = ({ contact }) => (
    <DeviceContactRow
      contact={contact}
      isSaved={isSaved(contact)}
      isSelected={selectedIds.includes(contact.id)}
      onToggle={onToggle}
    />
  );
  return (
    <>
      <ScreenBlock>
        <SearchField
          label="Search this phone’s contacts"
          placeholder="Search"
          value={query}
          onChange={setQuery}
        />
      </ScreenBlock>
      {matches.length > 0 ? (
        <GroupedList sections={[{ items: matches, renderItem }]} />
      ) : (
        <NoMatchState title="No contacts match" onClear={() => setQuery('')} />
      )}
    </>
  );
}
