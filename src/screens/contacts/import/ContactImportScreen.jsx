import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Button,
  EmptyState,
  ErrorState,
  NavigationBar,
  Notice,
  Screen,
  ScreenBlock,
  ScreenSkeleton,
} from '../../../components/ui';
import { toggleItem } from '../../../domain/arrays';
import { formatCount } from '../../../domain/text/format';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import { importContacts } from '../../../store/contacts/thunks';
import { DeviceContactList } from './DeviceContactList';
import { ImportFooter } from './ImportFooter';
import { useDeviceContacts } from './useDeviceContacts';

const EMPTY_TITLE_BY_STATUS = {
  denied: 'No access to your contacts',
  limited: 'No contacts shared yet',
  granted: 'No contacts on this phone',
};

export function ContactImportScreen({ navigation }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { status, entries, reloadContacts, shareMoreContacts } = useDeviceContacts();
  const [requestMoreContacts] = useAsyncAction(shareMoreContacts);
  const [selectedIds, setSelectedIds] = useState([]);
  const toggleContact = useCallback((id) => setSelectedIds((ids) => toggleItem(ids, id)), []);
  const selectedContacts = entries.filter(({ id }) => selectedIds.includes(id)).map(({ contact }) => contact);
  const hasEntries = entries.length > 0;

  function importSelection(type) {
    dispatch(importContacts(selectedContacts, type));
    setSelectedIds([]);
    navigation.goBack();
    showToast({ message: `${formatCount(selectedContacts.length, 'contact')} imported` });
  }

  return (
    <Screen
      footer={
        hasEntries && <ImportFooter selectedCount={selectedContacts.length} onImport={importSelection} />
      }
    >
      <NavigationBar title="Import from device" subtitle={hasEntries && 'Saves only your picks'} />
      {status === 'limited' && (
        <ScreenBlock>
          <Notice tone="info" message="Only some are shared. Choose more" onPress={requestMoreContacts} />
        </ScreenBlock>
      )}
      {status === 'loading' && <ScreenSkeleton imageSize={40} />}
      {status === 'failed' && (
        <ErrorState message="Your phone’s contacts couldn’t be read." onRetry={reloadContacts} />
      )}
      {hasEntries && (
        <DeviceContactList entries={entries} selectedIds={selectedIds} onToggle={toggleContact} />
      )}
      {!hasEntries && status in EMPTY_TITLE_BY_STATUS && (
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={EMPTY_TITLE_BY_STATUS[status]}
          message="You can still type in anyone’s details yourself."
        >
          <Button title="Add manually" icon="plus" onPress={() => navigation.replace('ContactEdit')} />
        </EmptyState>
      )}
    </Screen>
  );
}
