import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { QueuedBadge } from '../../../components/sync/QueuedBadge';
import { Button, Checkbox, Column, Row, Text } from '../../../components/ui';
import { formatQuantity } from '../../../domain/nutrition/amount';
import { formatItemPeriod } from '../../../domain/nutrition/plan';
import { joinDetails } from '../../../domain/text/format';
import { deleteFeedLog } from '../../../store/nutrition/thunks';
import { selectUserId } from '../../../store/session/selectors';
import { SPACING } from '../../../theme/tokens';
import { RationBadge } from '../RationBadge';
import { useGivenByText } from '../useGivenByText';

/** One item of a feeding. Once it has a `log` it shows what was given, even if the plan has changed since. */
export const FeedItemRow = memo(function FeedItemRow({
  item,
  log,
  horseName,
  date,
  isPastSlot,
  onCreateLogs,
}) {
  const dispatch = useDispatch();
  const isOwnLog = useSelector(selectUserId) === log?.givenBy;
  const givenByText = useGivenByText(log ? [log] : []);
  const ration = log ?? item;
  const details = joinDetails([item.instructions, formatItemPeriod(item, date)]);
  const subject = `${ration.product} for ${horseName}`;

  return (
    <Row style={styles.row}>
      <Column align="flex-start" style={styles.quantity}>
        <Text variant="bodyStrong">{formatQuantity(ration)}</Text>
        {log && <QueuedBadge recordId={log.id} />}
      </Column>
      <Column isFlexible style={styles.content}>
        <Row isWrapping style={styles.line}>
          <Text style={styles.product}>{ration.product}</Text>
          <RationBadge ration={ration} />
        </Row>
        {Boolean(details) && <Text variant="caption">{details}</Text>}
        {log && (
          <Text variant="caption" color="textMuted">
            {givenByText}
          </Text>
        )}
        {!log && isPastSlot && (
          <Text variant="captionStrong" color="danger">
            Missed
          </Text>
        )}
      </Column>
      {isOwnLog && (
        <Button
          title="Undo"
          label={`Undo ${subject}`}
          variant="plain"
          isCompact
          onPress={() => dispatch(deleteFeedLog(log))}
        />
      )}
      <Checkbox
        label={`Given: ${subject}`}
        isChecked={Boolean(log)}
        style={styles.checkbox}
        onPress={() => onCreateLogs([item])}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  // The height includes the `givenByText` line, so a new log does not move the rows below.
  row: { minHeight: 56, paddingLeft: SPACING.inset },
  quantity: { minWidth: 92, maxWidth: '36%', paddingRight: 6 },
  content: { paddingVertical: 6 },
  line: { columnGap: 6 },
  product: { flexShrink: 1 },
  checkbox: { width: 60, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
