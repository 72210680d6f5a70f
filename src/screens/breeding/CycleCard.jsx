import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { HorseThumbnail } from '../../components/horses/HorseThumbnail';
import { QueuedBadge } from '../../components/sync/QueuedBadge';
import { Badge, Card, Column, Icon, ProgressBar, Row, Text } from '../../components/ui';
import { GESTATION_DAYS, getGestation } from '../../domain/breeding/gestation';
import { CYCLE_STATUS_LABELS } from '../../domain/breeding/schema';
import { formatCycleStage, formatMating } from '../../domain/breeding/summary';
import { formatDate } from '../../domain/time/format';
import { useToday } from '../../hooks/useClock';
import { selectCycleDetails } from '../../store/breeding/selectors';
import { selectHorseName } from '../../store/horses/selectors';
import { useCycleParentage } from './useParentage';

const TONE_BY_STATUS = {
  open: 'info',
  pregnant: 'breeding',
  foaled: 'primary',
  failed: 'danger',
  closed: 'neutral',
};

function GestationProgress({ details, today }) {
  const { dayCount, dueDate } = getGestation(details, today);
  const dayText = `Day ${dayCount} of ${GESTATION_DAYS}`;
  return (
    <Column gap="sm">
      <ProgressBar label={dayText} value={dayCount} total={GESTATION_DAYS} tone="breeding" />
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="caption" color="textMuted">
          {dayText}
        </Text>
        <Text variant="captionStrong">Due {formatDate(dueDate, 'd MMMM')}</Text>
      </Row>
    </Column>
  );
}

/** The status of the cycle in `details`. */
export function CycleSummary({ details, onPress }) {
  const { cycle } = details;
  const today = useToday();
  const mareName = useSelector((state) => selectHorseName(state, cycle.mareId));
  const parentage = useCycleParentage(details);

  return (
    <Card onPress={onPress}>
      <Column gap="md">
        <Row gap="md">
          <HorseThumbnail horseId={cycle.mareId} size={52} />
          <Column isFlexible>
            <Row gap="xs" isWrapping>
              <Text variant="horseName" numberOfLines={2} style={styles.flexibleText}>
                {mareName}
              </Text>
              <QueuedBadge recordId={cycle.id} />
              <Badge label={CYCLE_STATUS_LABELS[cycle.status]} tone={TONE_BY_STATUS[cycle.status]} />
            </Row>
            <Text variant="caption" color="textMuted">
              {formatMating(cycle, parentage)}
            </Text>
          </Column>
        </Row>
        {cycle.status === 'pregnant' ? (
          <GestationProgress details={details} today={today} />
        ) : (
          <Row gap="sm">
            <Icon name="calendar-blank-outline" size={17} color="textMuted" />
            <Text variant="caption" color="textMuted" style={styles.flexibleText}>
              {formatCycleStage(details, today)}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}

/** A row of a list of cycles, which opens Cycle Detail. */
export const CycleCard = memo(function CycleCard({ cycle }) {
  const navigation = useNavigation();
  const details = useSelector((state) => selectCycleDetails(state, cycle.id, cycle.mareId));
  return (
    details && (
      <CycleSummary details={details} onPress={() => navigation.push('CycleDetail', { cycleId: cycle.id })} />
    )
  );
});

const styles = StyleSheet.create({ flexibleText: { flexGrow: 1, flexShrink: 1 } });
