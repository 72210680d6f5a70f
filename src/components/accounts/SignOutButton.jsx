import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../domain/text/format';
import { selectUnsentCount } from '../../store/accounts/selectors';
import { signOut } from '../../store/session/thunks';
import { ConfirmButton } from '../ui';

function getDialog(unsentCount) {
  if (unsentCount === 0) {
    return {
      message:
        'Your stable’s records will be removed from this phone. You’ll need a connection to sign in again.',
      confirmTitle: 'Yes, sign out',
    };
  }
  return {
    message: `${formatCount(unsentCount, 'change has', 'changes have')} not been sent yet and will be lost. Connect first to keep your work.`,
    confirmTitle: 'Sign out and lose changes',
    isDestructive: true,
  };
}

export function SignOutButton(buttonProps) {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  return (
    <ConfirmButton
      title="Sign out"
      icon="logout"
      variant="secondary"
      dialog={{ title: 'Sign out?', ...getDialog(unsentCount) }}
      onConfirm={() => dispatch(signOut())}
      {...buttonProps}
    />
  );
}
