import { View } from 'react-native';
import { toCalendarDate, toClockTime } from '../../domain/time/calendar';
import { formatRelativeDate } from '../../domain/time/format';
import { useCalendar } from '../../hooks/useClock';
import { createStyles } from '../../theme/theme';
import { Column, ListRow, Text } from '../ui';

export function ReceivedTime({ receivedAt, isUnread }) {
  const { today, timeZone } = useCalendar();
  const date = toCalendarDate(receivedAt, timeZone);
  return (
    <Text
      variant={isUnread ? 'captionStrong' : 'caption'}
      color={isUnread ? 'primary' : 'textMuted'}
      maxFontSizeMultiplier={1.3}
    >
      {date === today ? toClockTime(receivedAt, timeZone) : formatRelativeDate(date, today)}
    </Text>
  );
}

/** The row of a chat thread or a notification, with its time and an unread mark. */
export function InboxRow({ title, subtitle, receivedAt, isUnread, ...rowProps }) {
  const styles = useStyles();
  const status = receivedAt !== undefined && (
    <Column align="flex-end" gap="sm" style={styles.status}>
      <ReceivedTime receivedAt={receivedAt} isUnread={isUnread} />
      {isUnread && <View style={styles.unreadMark} />}
    </Column>
  );
  return (
    <ListRow
      title={title}
      label={isUnread ? `${title}, unread` : title}
      subtitle={subtitle}
      accessibilityHint={subtitle}
      trailing={status}
      hasChevron={false}
      style={styles.row}
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { paddingVertical: spacing.md },
  status: { alignSelf: 'flex-start', paddingTop: spacing.xs },
  unreadMark: { width: 12, height: 12, borderRadius: radii.full, backgroundColor: colors.primary },
}));
