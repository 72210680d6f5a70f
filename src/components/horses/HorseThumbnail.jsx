import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Logo } from '../ui';

/** The square picture of a horse in a row. */
export function HorseThumbnail({ size = 72 }) {
  return (
    <View style={[useStyles().thumbnail, { width: size, height: size, borderRadius: size * 0.22 }]}>
      <Logo size={size * 0.55} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryMuted },
}));
