import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { EMPTY_DRAFT } from '../../../domain/chat/drafts';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { selectDraft } from '../../../store/chat/selectors';
import { saveDraft } from '../../../store/chat/thunks';
import { selectStableId } from '../../../store/session/selectors';

const SAVE_DELAY_MS = 600;

/** Returns `[draft, setDraft]` for `channel`. It is persisted after a pause, so a keystroke writes nothing. */
export function useDraft(channel) {
  const store = useStore();
  const stableId = useSelector(selectStableId);
  const isAppActive = useIsAppActive();
  const [draft, setDraft] = useState(() => selectDraft(store.getState(), channel) ?? EMPTY_DRAFT);
  const persistDraft = useEffectEvent(() => store.dispatch(saveDraft({ stableId, channel, draft })));

  useEffect(() => {
    const timer = setTimeout(() => persistDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  // The timer does not fire once the thread has closed or the app is in the background.
  useEffect(() => () => persistDraft(), [isAppActive]);

  return [draft, setDraft];
}
