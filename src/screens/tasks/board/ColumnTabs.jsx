import { useContext } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Row, SegmentedControl, Text } from '../../../components/ui';
import { TASK_STATUS_LABELS } from '../../../domain/tasks/schema';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { createStyles } from '../../../theme/theme';
import { STATUSES } from './dragGeometry';
import { DragContext } from './useBoardDrag';

function DropTarget({ status }) {
  const styles = useStyles();
  const { drag, targetStatus } = useContext(DragContext);
  const isSource = drag.source.status === status;
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: !isSource && targetStatus.get() === status ? 1 : 0,
  }));
  return (
    <View style={[styles.tab, styles.dropTarget]}>
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
        {TASK_STATUS_LABELS[status]}
      </Text>
      <Animated.View style={[styles.tab, styles.highlight, highlightStyle]}>
        <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.4}>
          {TASK_STATUS_LABELS[status]}
        </Text>
      </Animated.View>
    </View>
  );
}

function ColumnHeadings({ options }) {
  const styles = useStyles();
  return (
    <Row gap="lg">
      {options.map(({ value, label }) => (
        <View key={value} style={[styles.tab, styles.heading]}>
          <Text variant="label" role="heading">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** The counted tabs above the lists. During a drag they become drop targets. */
export function ColumnTabs({ columns, value, onChange }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { drag } = useContext(DragContext);
  const options = STATUSES.map((status) => ({
    value: status,
    label: `${TASK_STATUS_LABELS[status]} ${columns[status].length}`,
  }));

  return (
    <View style={styles.tabs}>
      {isTablet ? (
        <ColumnHeadings options={options} />
      ) : (
        <SegmentedControl label="Column" options={options} value={value} onChange={onChange} />
      )}
      {drag && (
        <Row aria-hidden gap="sm" align="stretch" style={styles.dropTargets}>
          {STATUSES.map((status) => (
            <DropTarget key={status} status={status} />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  tabs: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  heading: { backgroundColor: colors.surfaceMuted },
  dropTargets: {
    position: 'absolute',
    top: -4,
    right: 0,
    bottom: -4,
    left: 0,
    backgroundColor: colors.background,
  },
  dropTarget: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted },
  highlight: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    backgroundColor: colors.primary,
  },
}));
