import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../domain/text/format';
import { useTheme } from '../../theme/theme';
import { Text } from './Text';

const AVATAR_TONES = ['primary', 'accent', 'info', 'breeding'];

function getTone(name) {
  const codeSum = Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length];
}

/** A person's initials, in a colour that is the same wherever `name` appears. */
export function Avatar({ name, size = 40 }) {
  const { tones } = useTheme();
  const initials = getInitials(name);
  const tone = getTone(name);
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: tones[tone].background,
  };
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Text
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.39, lineHeight: size * 0.52 }}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
