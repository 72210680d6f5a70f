import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useServices } from '../hooks/useServices';
import { selectShouldAlert } from '../store/notifications/selectors';
import { openNotification, refreshPushPermission } from '../store/notifications/thunks';
import { selectIsOnline, selectUserId } from '../store/session/selectors';

/** Handles incoming and tapped pushes, and stops them while nobody is signed in. */
export function usePushHandlers() {
  const store = useStore();
  const { push } = useServices();
  const userId = useSelector(selectUserId);
  const isOnline = useSelector(selectIsOnline);
  const isAppActive = useIsAppActive();

  useEffect(
    () =>
      push.subscribeToPushes({
        shouldAlert: (target) => selectShouldAlert(store.getState(), target),
        onTap: (target) => store.dispatch(openNotification(target)),
      }),
    [push, store],
  );

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (userId && isAppActive) {
      store.dispatch(refreshPushPermission());
    }
  }, [store, userId, isAppActive]);

  // Android cannot unregister without a connection, so a failure is repeated when that returns.
  useEffect(() => {
    if (!userId) {
      push.unregister().catch(() => {});
    }
  }, [push, userId, isOnline]);
}
