import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { refreshInvitations } from '../../store/invitations/thunks';
import { selectUser } from '../../store/session/selectors';

/** Returns `[checkInvitations, isChecking]`. A check opens Accept Invite, or reports that there is none. */
export function useInvitationCheck() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const user = useSelector(selectUser);

  return useAsyncAction(async () => {
    const { invitations, needsVerification } = await dispatch(refreshInvitations());
    if (needsVerification || invitations.length > 0) {
      navigation.navigate('AcceptInvite');
    } else {
      showToast({ message: `There’s no invitation for ${user.email} yet.` });
    }
  });
}
