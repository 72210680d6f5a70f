import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectHasUnseenInvitation } from '../store/invitations/selectors';
import { selectStableId } from '../store/session/selectors';
import { selectPendingRoute, setPendingRoute } from '../store/slices/routing';

/** Opens the screen of a tapped notification, and Accept Invite for a new invitation. It is the stack's `layout`. */
export function PendingRoutes({ state: { index, routeNames }, navigation, children }) {
  const dispatch = useDispatch();
  const stableId = useSelector(selectStableId);
  const pendingRoute = useSelector(selectPendingRoute);
  const hasUnseenInvitation = useSelector(selectHasUnseenInvitation);

  const canOpenRoute = pendingRoute?.stableId === stableId && routeNames.includes(pendingRoute.name);
  useEffect(() => {
    if (canOpenRoute) {
      navigation.dispatch(StackActions.push(pendingRoute.name, pendingRoute.params));
      dispatch(setPendingRoute(null));
    }
  }, [canOpenRoute, pendingRoute, navigation, dispatch]);

  // An invitation waits until the user is back on the first screen, so that it interrupts no form.
  const canOpenInvitation = hasUnseenInvitation && index === 0 && routeNames.includes('AcceptInvite');
  useEffect(() => {
    if (canOpenInvitation) {
      navigation.navigate('AcceptInvite');
    }
  }, [canOpenInvitation, navigation]);

  return children;
}
