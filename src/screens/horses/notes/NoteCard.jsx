import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { MediaAttachment } from '../../../components/media/MediaAttachment';
import { QueuedBadge } from '../../../components/sync/QueuedBadge';
import { Avatar, Badge, Card, Column, IconButton, Row, Text } from '../../../components/ui';
import { getHorseScope } from '../../../domain/media/scopes';
import { toCalendarDate, toClockTime } from '../../../domain/time/calendar';
import { formatRelativeDate } from '../../../domain/time/format';
import { useCalendar } from '../../../hooks/useClock';
import { selectMemberName } from '../../../store/team/selectors';

/** With `onOpenMenu`, the card has a button that calls it with the note's id. */
export const NoteCard = memo(function NoteCard({ note, onOpenMenu }) {
  const { today, timeZone } = useCalendar();
  const authorName = useSelector((state) => selectMemberName(state, note.authorId));
  const dateText = formatRelativeDate(toCalendarDate(note.createdAt, timeZone), today);
  const timeText = `${dateText} ${toClockTime(note.createdAt, timeZone)}`;

  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm" style={styles.header}>
          <Avatar name={authorName} size={36} />
          <Column isFlexible>
            <Text variant="bodyStrong" numberOfLines={1}>
              {authorName}
            </Text>
            <Text variant="caption" color="textMuted">
              {timeText}
            </Text>
          </Column>
          <Column gap="xs" align="flex-end">
            {note.isAlert && <Badge label="Alert" icon="alert" tone="danger" />}
            {note.pinned && !note.isAlert && <Badge label="Pinned" icon="pin" tone="accent" />}
            <QueuedBadge recordId={note.id} />
          </Column>
          {onOpenMenu && (
            <IconButton
              icon="dots-horizontal"
              variant="plain"
              label={`Options for the note of ${timeText}`}
              onPress={() => onOpenMenu(note.id)}
            />
          )}
        </Row>
        <Text selectable>{note.text}</Text>
        {note.mediaId && (
          <MediaAttachment mediaId={note.mediaId} scope={getHorseScope(note.horseId)} style={styles.photo} />
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { marginTop: -4, marginRight: -4, minHeight: 44 },
  photo: { maxWidth: 380 },
});
