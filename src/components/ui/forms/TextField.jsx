import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../../theme/theme';
import { IconButton } from '../IconButton';
import { Field } from './Field';
import { useInputStyles } from './inputStyles';

/** A text input bound to the form field `name`. Other props go to TextInput. */
export function TextField({
  name,
  label,
  accessibilityLabel = label,
  hint,
  warning,
  trailing,
  ...inputProps
}) {
  const styles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field label={label} error={error?.message} warning={warning} hint={hint}>
      <View
        style={[styles.box, isFocused && styles.focused, warning && styles.warning, error && styles.invalid]}
      >
        <TextInput
          ref={ref}
          aria-label={accessibilityLabel}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          style={[styles.content, styles.text, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Email"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide password' : 'Show password'}
      variant="plain"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={revealButton}
      {...fieldProps}
    />
  );
}
