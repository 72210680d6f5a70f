import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, Row, ScreenFooter } from '../../../components/ui';
import { buildReplyUrl } from '../../../domain/sales/enquiries';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { selectHorse } from '../../../store/horses/selectors';
import { selectRecords } from '../../../store/records/selectors';

export function EnquiryFooter({ enquiry, horseId, horseName }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { name, email, message } = enquiry;
  const isHorseLive = useSelector((state) => Boolean(selectHorse(state, horseId)));
  const isContact = useSelector((state) =>
    selectRecords(state, 'contacts').some((contact) => contact.email === email),
  );

  function saveAsClient() {
    const notes = `Enquired about ${horseName}: ${message}`;
    const initialFields = { name, email, type: 'client', notes, horseIds: isHorseLive ? [horseId] : [] };
    navigation.navigate('ContactEdit', { initialFields });
  }

  return (
    <ScreenFooter>
      <Row gap="sm" isWrapping>
        <Button
          title={isContact ? 'In your contacts' : 'Save as client'}
          icon={isContact ? 'check' : 'account-plus-outline'}
          variant="secondary"
          isFlexible
          isDisabled={isContact}
          onPress={saveAsClient}
        />
        <Button
          title="Reply by email"
          icon="reply-outline"
          isFlexible
          onPress={() => openUrl(buildReplyUrl(enquiry, horseName))}
        />
      </Row>
    </ScreenFooter>
  );
}
