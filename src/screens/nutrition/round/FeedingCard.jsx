import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { HorseAlertLine } from '../../../components/horses/HorseAlertLine';
import { HorseThumbnail } from '../../../components/horses/HorseThumbnail';
import { Button, CardList, CheckCircle, Column, IconButton, ListRow } from '../../../components/ui';
import { selectHorseAlert } from '../../../store/notes/selectors';
import { selectFeedLog } from '../../../store/nutrition/selectors';
import { SPACING } from '../../../theme/tokens';
import { useGivenByText } from '../useGivenByText';
import { FeedItemRow } from './FeedItemRow';

// Below this width, at the default text size, the button's title would leave no room for the horse's name.
const MIN_WIDTH_FOR_TITLE = 360;

function MarkAllButton({ horse, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const label = `Mark all given for ${horse.name}`;
  return width / fontScale < MIN_WIDTH_FOR_TITLE ? (
    <IconButton icon="check-all" label={label} onPress={onPress} />
  ) : (
    <Button
      title="Mark all given"
      label={label}
      variant="secondary"
      isCompact
      style={styles.markAll}
      onPress={onPress}
    />
  );
}

function HorseRow({ horse, ...rowProps }) {
  const hasAlert = useSelector((state) => Boolean(selectHorseAlert(state, horse.id)));
  return (
    <Column>
      <ListRow
        title={horse.name}
        titleVariant="horseName"
        leading={<HorseThumbnail horseId={horse.id} size={42} />}
        hasChevron={false}
        style={styles.horse}
        {...rowProps}
      />
      {hasAlert && (
        <Column style={styles.alert}>
          <HorseAlertLine horseIds={[horse.id]} lineCount={4} />
        </Column>
      )}
    </Column>
  );
}

function CollapsedCard({ horse, logs, onPress }) {
  const subtitle = `Given by ${useGivenByText(logs)}`;
  return (
    <CardList>
      <HorseRow
        horse={horse}
        subtitle={subtitle}
        trailing={<CheckCircle isChecked />}
        aria-expanded={false}
        onPress={onPress}
      />
    </CardList>
  );
}

/** One horse of the round. With `isCollapsible` it is a single row while every item is given. */
export const FeedingCard = memo(function FeedingCard({ feeding, isCollapsible, onExpand, ...rowProps }) {
  const { horse, items, logIds } = feeding;
  const logs = useSelector(
    (state) => logIds.map((logId) => selectFeedLog(state, logId, horse.id)),
    shallowEqual,
  );

  if (isCollapsible && logs.every(Boolean)) {
    return <CollapsedCard horse={horse} logs={logs} onPress={() => onExpand(horse.id)} />;
  }

  const bulkItems = items.filter((item, index) => !logs[index] && !item.isMedication);
  const bulkButton = bulkItems.length > 0 && (
    <MarkAllButton horse={horse} onPress={() => rowProps.onCreateLogs(bulkItems)} />
  );
  return (
    <CardList>
      <HorseRow horse={horse} subtitle={horse.stallName} trailing={bulkButton} />
      {items.map((item, index) => (
        <FeedItemRow key={item.id} item={item} log={logs[index]} horseName={horse.name} {...rowProps} />
      ))}
    </CardList>
  );
});

const styles = StyleSheet.create({
  horse: { minHeight: 68, paddingRight: 16 },
  markAll: { maxWidth: '46%' },
  alert: { marginTop: -6, paddingHorizontal: SPACING.inset, paddingBottom: 10 },
});
