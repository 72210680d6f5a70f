import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useInputStyles } from './inputStyles';

/** Looks like an input and opens a picker. With `onClear` and a `text`, it has a clear button. */
export function PickerButton({ label, text, placeholder, icon, isInvalid, isDisabled, onPress, onClear }) {
  const inputStyles = useInputStyles();
  const isClearable = Boolean(onClear && text);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={[inputStyles.box, isInvalid && inputStyles.invalid]}>
      <Touchable
        label={label}
        aria-valuetext={text || placeholder}
        isDisabled={isDisabled}
        onPress={openPicker}
        style={[inputStyles.content, styles.button]}
      >
        <Text variant="input" color={text ? 'text' : 'textMuted'} numberOfLines={2} style={styles.text}>
          {text || placeholder}
        </Text>
        {!isClearable && <Icon name={icon} color="textMuted" />}
      </Touchable>
      {isClearable && <IconButton icon="close" variant="plain" label={`Clear ${label}`} onPress={onClear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
