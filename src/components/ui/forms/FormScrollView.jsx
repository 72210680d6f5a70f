import { createContext, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { createStyles } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';

// Keeps the focused field and its message above the footer, which moves with the keyboard.
const KEYBOARD_BOTTOM_OFFSET = 130;

export const RevealFieldContext = createContext(null);

/** Scrolls a form's focused field above the keyboard, and its first invalid field into view on submit. */
export function FormScrollView({ children }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const revealedSubmitCountRef = useRef(0);

  // Fields call this in layout order, so the first call of each submit is the topmost field.
  const revealField = useCallback((fieldView, submitCount) => {
    if (revealedSubmitCountRef.current !== submitCount) {
      revealedSubmitCountRef.current = submitCount;
      fieldView.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - SPACING.xl) }),
      );
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 96 },
}));
