import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ShowToastContext, useToast } from '../../hooks/useToast';
import { createStyles } from '../../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Each screen has an outlet, because a native modal would cover a toast at the root. */
export function ToastOutlet() {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const showToast = useToast();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();

  function runAction() {
    showToast(null);
    toast.onAction();
  }

  if (!toast || !isFocused) {
    return null;
  }
  return (
    <View style={[styles.outlet, { marginBottom: bottomInset }]}>
      <View style={styles.toast}>
        <Text color="background" style={styles.message}>
          {toast.message}
        </Text>
        {toast.actionLabel && (
          <Touchable label={toast.actionLabel} onPress={runAction} style={styles.action}>
            <Text variant="heading" color="primaryMuted">
              {toast.actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  // It clears a floating button and a footer.
  outlet: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 86,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.inset },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
