import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with a role and visible pressed and disabled states. `onPress` receives no event. */
export function Touchable({ role = 'button', label, isDisabled, onPress, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
