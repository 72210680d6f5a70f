import { useSelector } from 'react-redux';
import { CardList, Section } from '../../components/ui';
import { CONTACT_TYPE_LABELS } from '../../domain/contacts/schema';
import { joinDetails } from '../../domain/text/format';
import { selectHorseContacts } from '../../store/contacts/selectors';
import { ContactRow } from './ContactRow';

export function HorseContactsCard({ horseId }) {
  const contacts = useSelector((state) => selectHorseContacts(state, horseId));
  if (contacts.length === 0) {
    return null;
  }
  return (
    <Section title="Contacts">
      <CardList>
        {contacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            subtitle={joinDetails([CONTACT_TYPE_LABELS[contact.type], contact.company])}
          />
        ))}
      </CardList>
    </Section>
  );
}
