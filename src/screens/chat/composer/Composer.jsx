import { useState } from 'react';
import { ActivityIndicator, TextInput } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MediaImage } from '../../../components/media/MediaImage';
import { useMediaPicker } from '../../../components/media/useMediaPicker';
import { OfflineNotice } from '../../../components/sync/OfflineNotice';
import { CardList, Column, IconButton, ListRow, Notice, Row } from '../../../components/ui';
import {
  editDraft,
  EMPTY_DRAFT,
  findMentionQuery,
  getCaretIndex,
  getDraftError,
  insertMention,
  isEmptyDraft,
} from '../../../domain/chat/drafts';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { sendMessage } from '../../../store/chat/thunks';
import { selectIsOnline } from '../../../store/session/selectors';
import { createStyles, useTheme } from '../../../theme/theme';
import { MentionSuggestions } from './MentionSuggestions';
import { useDraft } from './useDraft';

function AttachedPhoto({ photo, onRemove }) {
  return (
    <CardList>
      <ListRow
        title="Photo"
        subtitle="Add a caption, or just send it"
        leading={<MediaImage media={photo} style={useStyles().photo} />}
        trailing={<IconButton icon="close" variant="plain" label="Remove photo" onPress={onRemove} />}
      />
    </CardList>
  );
}

export function Composer({ channel, onSend }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const bottomInset = useBottomInset();
  const isOnline = useSelector(selectIsOnline);
  const [draft, setDraft] = useDraft(channel);
  const [mentionQuery, setMentionQuery] = useState(null);
  const setPhoto = (photo) => setDraft((currentDraft) => ({ ...currentDraft, photo }));
  const { openPicker, isPreparing, pickerSheet } = useMediaPicker({ onPick: ([photo]) => setPhoto(photo) });
  const error = getDraftError(draft);

  function changeText(text) {
    const nextDraft = editDraft(draft, text);
    setDraft(nextDraft);
    setMentionQuery(findMentionQuery(nextDraft, getCaretIndex(draft.text, text)));
  }

  function mentionMember(member) {
    setDraft(insertMention(draft, mentionQuery, member));
    setMentionQuery(null);
  }

  function sendDraft() {
    dispatch(sendMessage(channel, draft));
    setDraft(EMPTY_DRAFT);
    setMentionQuery(null);
    onSend();
  }

  return (
    <Column gap="sm" style={[styles.composer, { marginBottom: bottomInset }]}>
      <OfflineNotice action="Sending" />
      {error && <Notice tone="danger" icon="alert-circle-outline" message={error} />}
      {mentionQuery && (
        <MentionSuggestions channel={channel} query={mentionQuery.query} onSelect={mentionMember} />
      )}
      {draft.photo && <AttachedPhoto photo={draft.photo} onRemove={() => setPhoto(null)} />}
      <Row gap="sm" align="flex-end">
        <IconButton icon="camera-outline" label="Add a photo" isDisabled={isPreparing} onPress={openPicker}>
          {isPreparing ? <ActivityIndicator color={colors.primary} /> : null}
        </IconButton>
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          multiline
          value={draft.text}
          onChangeText={changeText}
          style={[styles.input, draft.text !== '' && styles.filledInput]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label="Send"
          isDisabled={!isOnline || isPreparing || error !== null || isEmptyDraft(draft)}
          onPress={sendDraft}
        />
      </Row>
      {pickerSheet}
    </Column>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  composer: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  photo: { width: 48, height: 48, borderRadius: spacing.md },
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  filledInput: { borderColor: colors.primary },
}));
