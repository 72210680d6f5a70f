import { ScrollView } from 'react-native';
import { createStyles } from '../../../theme/theme';
import { Button } from '../Button';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Modal } from './Modal';
import { useDeferredAction } from './useDeferredAction';

/** Both buttons call `onClose`. `onConfirm` follows once the dialog is hidden. A null `cancelTitle` omits Cancel. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}) {
  const styles = useStyles();
  const { closeThenRun, handleHidden } = useDeferredAction(onClose);
  return (
    <Modal position="center" isVisible={isVisible} onClose={onClose} onHidden={handleHidden}>
      <ScrollView
        alwaysBounceVertical={false}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
        <Column gap="sm" style={styles.buttons}>
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeThenRun(onConfirm)}
          />
          {cancelTitle && <Button title={cancelTitle} variant="secondary" onPress={onClose} />}
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { marginTop: spacing.md },
}));
