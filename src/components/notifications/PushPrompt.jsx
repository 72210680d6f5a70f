import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectShouldOfferPush } from '../../store/notifications/selectors';
import { requestPushPermission } from '../../store/notifications/thunks';
import { dismissPushPrompt } from '../../store/slices/inbox';
import { SPACING } from '../../theme/tokens';
import { Button, Card, Column, IconTile, Row, Text } from '../ui';

/** Explains push before the system asks for permission. Renders nothing once the user has answered. */
export function PushPrompt() {
  const dispatch = useDispatch();
  if (!useSelector(selectShouldOfferPush)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon="bell-ring-outline" tone="accent" size={48} />
        <Column isFlexible>
          <Text variant="bodyStrong">Know when you’re needed</Text>
          <Text variant="caption" color="textMuted">
            Get a notification when someone mentions you or gives you a task.
          </Text>
        </Column>
      </Row>
      <Row gap="xl" justify="flex-end" isWrapping>
        <Button title="Not now" variant="plain" isCompact onPress={() => dispatch(dismissPushPrompt())} />
        <Button title="Turn on" variant="tonal" isCompact onPress={() => dispatch(requestPushPermission())} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, marginBottom: SPACING.md } });
