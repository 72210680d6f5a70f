import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar, Badge, Button, Column, IconButton, Row, Text } from '../../../components/ui';
import { getShortName } from '../../../domain/text/format';
import { toClockTime } from '../../../domain/time/calendar';
import { formatRelativeDate } from '../../../domain/time/format';
import { useToday } from '../../../hooks/useClock';
import { retryMessage } from '../../../store/chat/thunks';
import { selectTimeZone, selectUserId } from '../../../store/session/selectors';
import { selectMemberName } from '../../../store/team/selectors';
import { createStyles } from '../../../theme/theme';
import { MessageBubble } from './MessageBubble';

const AVATAR_SIZE = 30;
const CAPTION_BY_SEND_STATUS = {
  sending: { text: 'Sending…', color: 'textMuted' },
  retrying: { text: 'Not sent yet. Waiting for a signal…', color: 'accent' },
  failed: { text: 'Not sent', color: 'danger' },
};

function DaySeparator({ date }) {
  const today = useToday();
  return (
    <Row justify="center" style={useStyles().separator}>
      <Badge label={formatRelativeDate(date, today)} />
    </Row>
  );
}

function UnreadDivider() {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.separator}>
      <View style={styles.dividerLine} />
      <Text variant="badge" color="accent">
        New messages
      </Text>
      <View style={styles.dividerLine} />
    </Row>
  );
}

function SendStatus({ message }) {
  const dispatch = useDispatch();
  const { text, color } = CAPTION_BY_SEND_STATUS[message.sendStatus];
  return (
    <Row gap="sm" aria-live="polite">
      <Text variant="caption" color={color}>
        {text}
      </Text>
      {message.sendStatus === 'failed' && (
        <Button title="Retry" variant="plain" isCompact onPress={() => dispatch(retryMessage(message.id))} />
      )}
    </Row>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  separatorDate,
  isFirstUnread,
  isGroupStart,
  isGroupEnd,
  onOpenMenu,
}) {
  const styles = useStyles();
  const isOwn = useSelector(selectUserId) === message.authorId;
  const authorName = useSelector((state) => selectMemberName(state, message.authorId));
  const clockTime = toClockTime(message.createdAt, useSelector(selectTimeZone));
  const openMenu = () => onOpenMenu(message);

  return (
    <View>
      {separatorDate && <DaySeparator date={separatorDate} />}
      {isFirstUnread && <UnreadDivider />}
      <Column
        gap="xs"
        align={isOwn ? 'flex-end' : 'flex-start'}
        style={isGroupStart ? styles.groupStart : styles.grouped}
      >
        {!isOwn && isGroupStart && (
          <Text variant="caption" color="textMuted" style={styles.author}>
            {getShortName(authorName)} · {clockTime}
          </Text>
        )}
        <Row gap="sm" align="flex-end" style={[styles.line, isOwn && styles.ownLine]}>
          {!isOwn && (
            <View style={styles.avatar}>{isGroupEnd && <Avatar name={authorName} size={AVATAR_SIZE} />}</View>
          )}
          <MessageBubble
            message={message}
            authorName={authorName}
            isOwn={isOwn}
            hasTail={isGroupEnd}
            onOpenMenu={openMenu}
          />
          {message.text === '' && (
            <IconButton icon="dots-horizontal" variant="plain" label="Photo options" onPress={openMenu} />
          )}
        </Row>
        {message.sendStatus && <SendStatus message={message} />}
        {isOwn && isGroupEnd && !message.sendStatus && (
          <Text variant="caption" color="textMuted">
            {clockTime}
          </Text>
        )}
      </Column>
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  separator: { marginTop: spacing.lg },
  dividerLine: { flex: 1, height: 1, backgroundColor: colors.accent, opacity: 0.4 },
  groupStart: { marginTop: spacing.md },
  grouped: { marginTop: 3 },
  author: { marginLeft: AVATAR_SIZE + spacing.md },
  line: { alignSelf: 'stretch' },
  ownLine: { flexDirection: 'row-reverse' },
  avatar: { width: AVATAR_SIZE },
}));
