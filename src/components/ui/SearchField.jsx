import { TextInput, View } from 'react-native';
import { createStyles, useTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, placeholder = label, value, onChange }) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={colorScheme}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" variant="plain" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
  },
}));
