import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Avatar } from './Avatar';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The top of a person's detail screen. `children` are the details under the name. */
export function PersonHeader({ name, children }) {
  const styles = useStyles();
  return (
    <Column align="center" gap="xs">
      <View style={styles.ring}>
        <Avatar name={name} size={80} />
      </View>
      <Text variant="largeTitle" role="heading" align="center" maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      <Row gap="sm" justify="center" isWrapping>
        {children}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  ring: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.surface },
}));
