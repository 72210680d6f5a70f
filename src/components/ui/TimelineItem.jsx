import { View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';

/** One entry of a timeline: a circle on the axis, with `children` beside it. */
export function TimelineItem({ icon, tone, isLast, children }) {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconTile icon={icon} tone={tone} isRound />
        {!isLast && <View style={styles.axis} />}
      </Column>
      <Column isFlexible style={!isLast && styles.spaced}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  axis: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md },
}));
