import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A padded surface, which is a button when it has `onPress`. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows, with a divider between its `children`. */
export function CardList({ children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** The first row of a `CardList`. */
export function CardHeader({ title, actionTitle, actionLabel, onAction }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {actionTitle && (
        <Button title={actionTitle} label={actionLabel} variant="plain" isCompact onPress={onAction} />
      )}
    </Row>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.inset },
  header: { minHeight: 46, paddingHorizontal: spacing.inset },
  title: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
