import { getLocales } from 'expo-localization';
import { StyleSheet } from 'react-native';
import { Row, ShortcutButton } from '../../components/ui';
import { getContactUrls } from '../../domain/contacts/links';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useToast } from '../../hooks/useToast';
import { SPACING } from '../../theme/tokens';

export function ContactActions({ contact }) {
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const urls = getContactUrls(contact, getLocales()[0].regionCode);

  function openWhatsApp() {
    if (urls.whatsApp) {
      openUrl(urls.whatsApp);
    } else {
      showToast({ message: 'WhatsApp needs this number with its country code, such as +44.' });
    }
  }

  return (
    <Row justify="center" align="flex-start" style={styles.row}>
      <ShortcutButton
        title="Call"
        icon="phone-outline"
        isDisabled={!urls.call}
        onPress={() => openUrl(urls.call)}
      />
      <ShortcutButton
        title="Message"
        icon="message-outline"
        isDisabled={!urls.message}
        onPress={() => openUrl(urls.message)}
      />
      <ShortcutButton title="WhatsApp" icon="whatsapp" isDisabled={!contact.phone} onPress={openWhatsApp} />
      <ShortcutButton
        title="Email"
        icon="email-outline"
        isDisabled={!urls.email}
        onPress={() => openUrl(urls.email)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
