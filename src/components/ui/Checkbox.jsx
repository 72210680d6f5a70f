import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The circle alone, for a row that is itself the control. */
export function CheckCircle({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={18} color="onPrimary" />}
    </View>
  );
}

export function Checkbox({ isChecked, ...touchableProps }) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={useStyles().target} {...touchableProps}>
      <CheckCircle isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 28,
    height: 28,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
