import { useContext, useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';
import { RevealFieldContext } from './FormScrollView';

/** Lays out a control with its `label`, and below it the `error`, `warning` or `hint`, in that precedence. */
export function Field({ label, error, warning, hint, children }) {
  const viewRef = useRef(null);
  const revealField = useContext(RevealFieldContext);
  const { submitCount } = useFormState();

  useEffect(() => {
    if (error) {
      revealField?.(viewRef.current, submitCount);
    }
  }, [error, submitCount, revealField]);

  const message = error || warning;
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {Boolean(label) && (
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(message) && <FieldMessage message={message} color={error ? 'danger' : 'accent'} />}
      {Boolean(hint) && !message && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
