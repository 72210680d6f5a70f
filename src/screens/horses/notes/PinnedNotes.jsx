import { useSelector } from 'react-redux';
import { Icon, Row, Text, Touchable } from '../../../components/ui';
import { joinDetails } from '../../../domain/text/format';
import { toCalendarDate } from '../../../domain/time/calendar';
import { formatShortDate } from '../../../domain/time/format';
import { useCalendar } from '../../../hooks/useClock';
import { selectPinnedNotes } from '../../../store/notes/selectors';
import { selectMemberName } from '../../../store/team/selectors';
import { createStyles, useTheme } from '../../../theme/theme';

const PIN_STYLE = { label: 'Pinned', icon: 'pin', tone: 'accent' };
const ALERT_STYLE = { label: 'Alert', icon: 'alert', tone: 'danger' };

function PinnedNote({ note, onPress }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { today, timeZone } = useCalendar();
  const authorName = useSelector((state) => selectMemberName(state, note.authorId));
  const { label, icon, tone } = note.isAlert ? ALERT_STYLE : PIN_STYLE;
  return (
    <Touchable
      accessibilityHint="Opens the notes"
      onPress={onPress}
      style={[styles.callout, { backgroundColor: tones[tone].background }]}
    >
      <Row gap="xs">
        <Icon name={icon} size={16} color={tone} />
        <Text variant="captionStrong" color={tone} style={styles.byline}>
          {joinDetails([label, authorName, formatShortDate(toCalendarDate(note.createdAt, timeZone), today)])}
        </Text>
        {note.mediaId && <Icon name="image-outline" size={16} color={tone} />}
      </Row>
      <Text numberOfLines={6}>{note.text}</Text>
    </Touchable>
  );
}

export function PinnedNotes({ horseId, onPress }) {
  const notes = useSelector((state) => selectPinnedNotes(state, horseId));
  return notes.map((note) => <PinnedNote key={note.id} note={note} onPress={onPress} />);
}

const useStyles = createStyles(({ radii, spacing }) => ({
  callout: { gap: spacing.xs, padding: spacing.inset, borderRadius: radii.card },
  byline: { flex: 1 },
}));
