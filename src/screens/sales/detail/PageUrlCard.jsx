import { StyleSheet } from 'react-native';
import { Button, FormCard, Row, Text } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { shareListing } from '../shareListing';

export function PageUrlCard({ url, horseName }) {
  const copyText = useCopyText();
  const [openShareSheet] = useAsyncAction(() => shareListing({ horseName, url }));
  const openUrl = useOpenUrl();

  return (
    <FormCard title="Sales page">
      <Text variant="caption" color="textMuted" selectable>
        {url}
      </Text>
      <Row gap="sm" isWrapping>
        <Button
          title="Share"
          icon="export-variant"
          isCompact
          onPress={openShareSheet}
          style={styles.button}
        />
        <Button
          title="Copy"
          icon="content-copy"
          variant="tonal"
          isCompact
          onPress={() => copyText(url, 'Address')}
          style={styles.button}
        />
        <Button
          title="Open"
          icon="open-in-new"
          variant="tonal"
          isCompact
          onPress={() => openUrl(url)}
          style={styles.button}
        />
      </Row>
    </FormCard>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 6 } });
