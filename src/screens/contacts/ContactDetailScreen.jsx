import { useDispatch, useSelector } from 'react-redux';
import { LinkedHorses } from '../../components/horses/LinkedHorses';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { QueuedBadge } from '../../components/sync/QueuedBadge';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Badge,
  Card,
  CardList,
  ConfirmButton,
  IconButton,
  NavigationBar,
  PersonHeader,
  Screen,
  ScreenScrollView,
  Section,
  Text,
  ValueRow,
  WaveBackground,
} from '../../components/ui';
import { CONTACT_TYPE_LABELS } from '../../domain/contacts/schema';
import { selectContact } from '../../store/contacts/selectors';
import { deleteContact } from '../../store/contacts/thunks';
import { selectIsOwner } from '../../store/session/selectors';
import { ContactActions } from './ContactActions';

const TONE_BY_TYPE = {
  client: 'accent',
  supplier: 'breeding',
  team: 'primary',
  serviceProvider: 'info',
  other: 'neutral',
};

export function ContactDetailScreen({ navigation, route }) {
  const { contactId } = route.params;
  const dispatch = useDispatch();
  const contact = useSelector((state) => selectContact(state, contactId));
  const isOwner = useSelector(selectIsOwner);

  if (!contact) {
    return <MissingRecordScreen recordName="contact" />;
  }
  const { name, type, company, phone, email, notes, horseIds } = contact;

  function handleDelete() {
    navigation.goBack();
    dispatch(deleteContact(contact));
  }

  return (
    <Screen background={<WaveBackground />}>
      <NavigationBar>
        {isOwner && (
          <IconButton
            icon="pencil-outline"
            label="Edit contact"
            onPress={() => navigation.navigate('ContactEdit', { contactId })}
          />
        )}
      </NavigationBar>
      <SyncBanner />
      <ScreenScrollView>
        <PersonHeader name={name}>
          {company && (
            <Text color="textMuted" align="center">
              {company}
            </Text>
          )}
          <Badge label={CONTACT_TYPE_LABELS[type]} tone={TONE_BY_TYPE[type]} />
          <QueuedBadge recordId={contactId} />
        </PersonHeader>
        <ContactActions contact={contact} />
        {(phone || email) && (
          <CardList>
            {phone && <ValueRow label="Phone" value={phone} copyValue={phone} />}
            {email && <ValueRow label="Email" value={email} copyValue={email} />}
          </CardList>
        )}
        {notes && (
          <Section title="Notes">
            <Card>
              <Text selectable>{notes}</Text>
            </Card>
          </Section>
        )}
        <LinkedHorses title="Linked horses" horseIds={horseIds} />
        {isOwner && (
          <ConfirmButton
            title="Delete contact"
            icon="trash-can-outline"
            variant="danger"
            dialog={{
              title: `Delete ${name}?`,
              message: 'Their details and notes will be removed for the whole team. Linked horses stay.',
              confirmTitle: 'Delete',
              isDestructive: true,
            }}
            onConfirm={handleDelete}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
