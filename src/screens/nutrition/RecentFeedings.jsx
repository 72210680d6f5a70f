import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { FetchNotice } from '../../components/sync/FetchNotice';
import { CardList, Column, Row, Section, Text } from '../../components/ui';
import { groupByKey, sortByKey } from '../../domain/arrays';
import { formatQuantity } from '../../domain/nutrition/amount';
import { sortRations } from '../../domain/nutrition/plan';
import { buildRecentFeedLogsQuery } from '../../domain/nutrition/queries';
import { FEED_SLOT_LABELS } from '../../domain/nutrition/schema';
import { addCalendarDays } from '../../domain/time/calendar';
import { formatRelativeDate } from '../../domain/time/format';
import { useFetchedRecords } from '../../hooks/useFetchedRecords';
import { selectFeedLogs } from '../../store/nutrition/selectors';
import { selectStableId } from '../../store/session/selectors';
import { SPACING } from '../../theme/tokens';
import { useGivenByText } from './useGivenByText';

const RECENT_DAY_COUNT = 7;

function SlotLogs({ slot, logs }) {
  return (
    <Column style={styles.row}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="bodyStrong">{FEED_SLOT_LABELS[slot]}</Text>
        <Text variant="caption" color="textMuted">
          {useGivenByText(logs)}
        </Text>
      </Row>
      <Text variant="caption">{logs.map((log) => `${formatQuantity(log)} ${log.product}`).join(', ')}</Text>
    </Column>
  );
}

/** Who gave what to `horseId` on recent days, as it was at the time. */
export function RecentFeedings({ horseId, today }) {
  const stableId = useSelector(selectStableId);
  const startDate = addCalendarDays(today, 1 - RECENT_DAY_COUNT);
  const query = useMemo(
    () => buildRecentFeedLogsQuery({ stableId, horseId, startDate }),
    [horseId, stableId, startDate],
  );
  const request = useFetchedRecords('feedLogs', query);
  const logs = useSelector((state) => selectFeedLogs(state, horseId)).filter(({ date }) => date >= startDate);
  const days = sortByKey([...groupByKey(sortRations(logs), ({ date }) => date)], ([date]) => date).reverse();

  return (
    <>
      {days.map(([date, dayLogs]) => (
        <Section key={date} title={`Given · ${formatRelativeDate(date, today)}`}>
          <CardList>
            {[...groupByKey(dayLogs, ({ slot, givenBy }) => `${slot}/${givenBy}`)].map(([key, slotLogs]) => (
              <SlotLogs key={key} slot={slotLogs[0].slot} logs={slotLogs} />
            ))}
          </CardList>
        </Section>
      ))}
      <FetchNotice request={request} subject="Earlier days" />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.inset, paddingVertical: 10 } });
