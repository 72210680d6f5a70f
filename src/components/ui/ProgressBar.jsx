import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/theme';

export function ProgressBar({ label, value, total, tone = 'primary' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = total > 0 ? Math.round(Math.min(1, Math.max(0, value / total)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.full },
}));
