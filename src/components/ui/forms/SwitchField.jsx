import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { createStyles } from '../../../theme/theme';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

/** The whole row is the switch, so that it can be hit with a gloved thumb. */
export function SwitchField({ name, label, description, isDisabled }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ name });
  return (
    <Field error={fieldState.error?.message}>
      <Touchable
        role="switch"
        label={label}
        accessibilityHint={description}
        aria-checked={field.value}
        isDisabled={isDisabled}
        onPress={() => field.onChange(!field.value)}
        style={styles.row}
      >
        <Column isFlexible>
          <Text variant="bodyStrong">{label}</Text>
          {Boolean(description) && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </Column>
        <View style={[styles.track, field.value && styles.checkedTrack]}>
          <View style={[styles.thumb, field.value && styles.checkedThumb]} />
        </View>
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  checkedTrack: { alignItems: 'flex-end', paddingHorizontal: 3, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.full, backgroundColor: colors.textMuted },
  checkedThumb: { width: 26, height: 26, backgroundColor: colors.onPrimary },
}));
