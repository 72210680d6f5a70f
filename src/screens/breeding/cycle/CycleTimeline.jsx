import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { QueuedBadge } from '../../../components/sync/QueuedBadge';
import { ActionSheet, Card, Column, Row, Section, Text, TimelineItem } from '../../../components/ui';
import { listValidEventTypes } from '../../../domain/breeding/cycles';
import { getConceptionDate } from '../../../domain/breeding/gestation';
import { BREEDING_EVENT_LABELS, BREEDING_METHOD_LABELS } from '../../../domain/breeding/schema';
import { formatCount, joinDetails } from '../../../domain/text/format';
import { countDaysBetween } from '../../../domain/time/calendar';
import { formatShortDate } from '../../../domain/time/format';
import { useToday } from '../../../hooks/useClock';
import { EVENT_STYLES } from './eventStyles';

function describeEvent(event, { conceptionDate, flushedEmbryos }) {
  const day = conceptionDate && countDaysBetween(conceptionDate, event.date);
  const embryoCount = flushedEmbryos.filter(({ flushEventId }) => flushEventId === event.id).length;
  return joinDetails([
    day > 0 && `Day ${day}`,
    event.type === 'embryoFlushed' && (embryoCount > 0 ? formatCount(embryoCount, 'embryo') : 'No embryos'),
    event.notes,
  ]);
}

function EventCard({ title, date, description, recordId, onPress }) {
  const today = useToday();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row isWrapping style={styles.heading}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <QueuedBadge recordId={recordId} />
        <Text variant="caption" color="textMuted">
          {formatShortDate(date, today)}
        </Text>
      </Row>
      {Boolean(description) && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </Card>
  );
}

/** The events of a cycle, newest first. `onAddEvent(type)` is undefined for a user who may only read. */
export function CycleTimeline({ details, flushedEmbryos, onAddEvent }) {
  const { cycle, events } = details;
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const conceptionDate = getConceptionDate(details);
  const actions = (onAddEvent ? listValidEventTypes(details) : []).map((type) => ({
    title: BREEDING_EVENT_LABELS[type],
    icon: EVENT_STYLES[type].icon,
    onPress: () => onAddEvent(type),
  }));
  const openEvent = ({ id, type }) =>
    navigation.navigate('BreedingEventEdit', { cycleId: cycle.id, type, eventId: id });

  return (
    <Section
      title="Timeline"
      actionTitle={actions.length > 0 ? 'Add event' : null}
      onAction={() => setIsMenuOpen(true)}
    >
      <Column>
        {events.map((event) => (
          <TimelineItem
            key={event.id}
            icon={EVENT_STYLES[event.type].icon}
            tone={EVENT_STYLES[event.type].tone}
          >
            <EventCard
              title={BREEDING_EVENT_LABELS[event.type]}
              date={event.date}
              description={describeEvent(event, { conceptionDate, flushedEmbryos })}
              recordId={event.id}
              onPress={onAddEvent && (() => openEvent(event))}
            />
          </TimelineItem>
        ))}
        <TimelineItem icon="flag-outline" tone="neutral" isLast>
          <EventCard
            title="Cycle started"
            date={cycle.startDate}
            description={BREEDING_METHOD_LABELS[cycle.method]}
          />
        </TimelineItem>
      </Column>
      <ActionSheet
        isVisible={isMenuOpen}
        title="Add event"
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 11 },
  heading: { columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
});
