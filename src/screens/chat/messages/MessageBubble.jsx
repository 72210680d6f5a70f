import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { MediaAttachment } from '../../../components/media/MediaAttachment';
import { MediaImage } from '../../../components/media/MediaImage';
import { Text, Touchable } from '../../../components/ui';
import { splitMessageText } from '../../../domain/chat/messageParts';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { selectPlainText } from '../../../store/chat/textSelectors';
import { selectMemberName } from '../../../store/team/selectors';
import { createStyles } from '../../../theme/theme';

function Mention({ userId, color }) {
  const name = useSelector((state) => selectMemberName(state, userId));
  return (
    <Text variant="bodyStrong" color={color}>
      @{name}
    </Text>
  );
}

// A screen reader cannot reach a link inside the bubble, so the message menu lists it too.
function Link({ text, url, color, onLongPress }) {
  const openUrl = useOpenUrl();
  return (
    <Text color={color} onPress={() => openUrl(url)} onLongPress={onLongPress} style={useStyles().link}>
      {text}
    </Text>
  );
}

function MessageText({ text, authorName, isOwn, onOpenMenu }) {
  const styles = useStyles();
  const parts = useMemo(() => splitMessageText(text), [text]);
  const plainText = useSelector((state) => selectPlainText(state, text));
  const accentColor = isOwn ? 'onPrimary' : 'primary';

  function renderPart(part, index) {
    if (part.userId) {
      return <Mention key={index} userId={part.userId} color={accentColor} />;
    }
    return part.url ? <Link key={index} {...part} color={accentColor} onLongPress={onOpenMenu} /> : part.text;
  }

  return (
    <Touchable
      label={`${isOwn ? 'You' : authorName}: ${plainText}`}
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={styles.text}
    >
      <Text color={isOwn ? 'onPrimary' : 'text'}>{parts.map(renderPart)}</Text>
    </Touchable>
  );
}

/** A stored message has a `mediaId`, and one in the outbox still has its `photo`. */
export function MessageBubble({ message, authorName, isOwn, hasTail, onOpenMenu }) {
  const styles = useStyles();
  const { text, channel, mediaId, photo } = message;
  const tailStyle = isOwn ? styles.ownTail : styles.otherTail;
  return (
    <View
      style={[
        styles.bubble,
        isOwn && styles.own,
        hasTail && tailStyle,
        (mediaId || photo) && styles.withPhoto,
      ]}
    >
      {(mediaId || photo) && (
        <View style={[styles.photoFrame, text !== '' && styles.captionedFrame]}>
          {photo ? (
            <MediaImage media={photo} style={styles.unsentPhoto} />
          ) : (
            <MediaAttachment
              mediaId={mediaId}
              scope={channel}
              label={`Photo from ${authorName}`}
              onLongPress={onOpenMenu}
            />
          )}
        </View>
      )}
      {text !== '' && (
        <MessageText text={text} authorName={authorName} isOwn={isOwn} onOpenMenu={onOpenMenu} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bubble: {
    maxWidth: '80%',
    flexShrink: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  own: { borderColor: colors.primary, backgroundColor: colors.primary },
  ownTail: { borderBottomRightRadius: spacing.xs },
  otherTail: { borderBottomLeftRadius: spacing.xs },
  withPhoto: { width: 272 },
  photoFrame: { padding: 3 },
  captionedFrame: { paddingBottom: 0 },
  unsentPhoto: { aspectRatio: 4 / 3, borderRadius: radii.control },
  text: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.inset,
    paddingVertical: spacing.sm,
  },
  link: { textDecorationLine: 'underline' },
}));
