import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { QueuedBadge } from '../../components/sync/QueuedBadge';
import { ActionRow, Avatar, IconButton, IconTile } from '../../components/ui';
import { getContactUrls } from '../../domain/contacts/links';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export const ContactRow = memo(function ContactRow({
  contact,
  subtitle = contact.company ?? contact.phone ?? contact.email,
}) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  return (
    <ActionRow
      title={contact.name}
      subtitle={subtitle}
      leading={<Avatar name={contact.name} />}
      trailing={<QueuedBadge recordId={contact.id} />}
      onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
    >
      {contact.phone && (
        <IconButton
          variant="plain"
          label={`Call ${contact.name}`}
          onPress={() => openUrl(getContactUrls(contact).call)}
        >
          <IconTile icon="phone-outline" isRound />
        </IconButton>
      )}
    </ActionRow>
  );
});
