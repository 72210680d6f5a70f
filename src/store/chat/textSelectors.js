import { getChannelHorseId } from '../../domain/chat/channels';
import { formatMessageText } from '../../domain/chat/mentions';
import { getShortName, joinDetails } from '../../domain/text/format';
import { selectHorseName } from '../horses/selectors';
import { selectStable, selectStableId, selectUserId } from '../session/selectors';
import { selectMemberName } from '../team/selectors';
import { selectChannelSummary, selectDraft, selectOutbox } from './selectors';

export function selectChannelName(state, channel) {
  const horseId = getChannelHorseId(channel);
  return horseId ? selectHorseName(state, horseId) : selectStable(state)?.name;
}

/** Returns the stored `text` of a message with the current name of each person that it mentions. */
export const selectPlainText = (state, text) =>
  formatMessageText(text, (userId) => selectMemberName(state, userId));

function formatPreview(prefix, text, hasPhoto) {
  return `${prefix}: ${joinDetails([hasPhoto && 'Photo', text])}`;
}

/** Returns the line under a channel's name: an unsent message, the draft or the latest message. */
export function selectChannelPreview(state, channel) {
  const unsentMessage = selectOutbox(state).find(
    (message) => message.stableId === selectStableId(state) && message.channel === channel,
  );
  if (unsentMessage) {
    const prefix = unsentMessage.sendStatus === 'sending' ? 'Sending' : 'Not sent';
    return formatPreview(prefix, selectPlainText(state, unsentMessage.text), unsentMessage.photo);
  }
  const draft = selectDraft(state, channel);
  if (draft) {
    return formatPreview('Draft', draft.text.trim(), draft.photo);
  }
  const summary = selectChannelSummary(state, channel);
  if (!summary) {
    return 'No messages yet';
  }
  const { authorId, previewText, hasPhoto } = summary;
  const authorName =
    authorId === selectUserId(state) ? 'You' : getShortName(selectMemberName(state, authorId));
  return formatPreview(authorName, selectPlainText(state, previewText), hasPhoto);
}
