import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Modal } from './Modal';

/**
 * A bottom sheet whose `children` scroll above a fixed `footer`. With `isFullHeight` they fill the screen
 * and bring their own list. A sheet cannot contain another modal.
 */
export function Sheet({ title, footer, isFullHeight, children, ...modalProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal position="bottom" {...modalProps}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + SPACING.md }]}
      >
        <View
          onAccessibilityEscape={modalProps.onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
          ]}
        >
          <View style={styles.handle} />
          <Row gap="sm" style={styles.header}>
            <Text
              variant="title"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" variant="plain" label="Close" onPress={modalProps.onClose} />
          </Row>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  handle: {
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md },
}));
