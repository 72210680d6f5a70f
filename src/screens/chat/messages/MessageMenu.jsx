import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionSheet, ConfirmDialog } from '../../../components/ui';
import { splitMessageText } from '../../../domain/chat/messageParts';
import { getShortName } from '../../../domain/text/format';
import { formatInstant } from '../../../domain/time/format';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCalendar } from '../../../hooks/useClock';
import { useCopyText } from '../../../hooks/useCopyText';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { selectPlainText } from '../../../store/chat/textSelectors';
import { deleteMessage } from '../../../store/chat/thunks';
import { selectIsOnline, selectIsOwner, selectUserId } from '../../../store/session/selectors';
import { removeFromOutbox } from '../../../store/slices/inbox';
import { selectMemberName } from '../../../store/team/selectors';

function useMessageActions(message, onDelete) {
  const copyText = useCopyText();
  const openUrl = useOpenUrl();
  const isOnline = useSelector(selectIsOnline);
  const canDelete = useSelector((state) => selectIsOwner(state) || selectUserId(state) === message?.authorId);
  const plainText = useSelector((state) => message && selectPlainText(state, message.text));
  if (!message) {
    return [];
  }

  const urls = new Set(splitMessageText(message.text).flatMap(({ url }) => url ?? []));
  const needsConnection = !isOnline && !message.sendStatus;
  return [
    ...[...urls].map((url) => ({ title: `Open ${url}`, icon: 'open-in-new', onPress: () => openUrl(url) })),
    {
      title: 'Copy text',
      icon: 'content-copy',
      isDisabled: plainText === '',
      onPress: () => copyText(plainText, 'Message'),
    },
    canDelete && {
      title: 'Delete message',
      subtitle: needsConnection && 'Needs a connection',
      icon: 'trash-can-outline',
      isDestructive: true,
      isDisabled: needsConnection,
      onPress: () => onDelete(message),
    },
  ];
}

/** The actions on `message`. The menu is closed while that is null. */
export function MessageMenu({ message, onClose }) {
  const dispatch = useDispatch();
  const { today, timeZone } = useCalendar();
  const authorName = useSelector((state) => selectMemberName(state, message?.authorId));
  const [messageToDelete, setMessageToDelete] = useState(null);
  const actions = useMessageActions(message, setMessageToDelete);
  const [confirmDeletion] = useAsyncAction(() =>
    dispatch(
      messageToDelete.sendStatus ? removeFromOutbox(messageToDelete.id) : deleteMessage(messageToDelete),
    ),
  );

  return (
    <>
      <ActionSheet
        isVisible={message !== null}
        title={
          message && `${getShortName(authorName)} · ${formatInstant(message.createdAt, { timeZone, today })}`
        }
        actions={actions}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={messageToDelete !== null}
        title="Delete this message?"
        message="It will be removed for everyone."
        confirmTitle="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setMessageToDelete(null)}
      />
    </>
  );
}
