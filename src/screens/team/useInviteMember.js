import { useDispatch } from 'react-redux';
import { useToast } from '../../hooks/useToast';
import { inviteMember } from '../../store/team/thunks';

/** Returns `sendInvitation({ email, role, sharedHorseIds })`, which reports whether the mail was sent. */
export function useInviteMember() {
  const dispatch = useDispatch();
  const showToast = useToast();

  return async function sendInvitation(invitation) {
    const { isMailSent } = await dispatch(inviteMember(invitation));
    showToast({
      message: isMailSent
        ? `Invitation sent to ${invitation.email}`
        : `The email didn’t send, but the invitation stands. Ask them to sign in as ${invitation.email}.`,
    });
  };
}
