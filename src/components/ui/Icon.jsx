import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../../theme/theme';

/** An icon is decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
