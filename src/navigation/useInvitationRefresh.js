import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { refreshInvitations } from '../store/invitations/thunks';
import { selectConnectedUserId } from '../store/session/selectors';

/** Checks for invitations whenever the app connects or returns to the foreground. */
export function useInvitationRefresh() {
  const dispatch = useDispatch();
  const connectedUserId = useSelector(selectConnectedUserId);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (connectedUserId && isAppActive) {
      // The user did not ask for this check, so its failure is not reported.
      dispatch(refreshInvitations()).catch(() => {});
    }
  }, [dispatch, connectedUserId, isAppActive]);
}
