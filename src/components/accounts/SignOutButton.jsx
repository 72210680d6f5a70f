import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../domain/text/format';
import { selectQueuedCount } from '../../store/mutations/selectors';
import { signOut } from '../../store/session/thunks';
import { Button, ConfirmDialog } from '../ui';

function getWarning(queuedCount) {
  return queuedCount > 0
    ? `${formatCount(queuedCount, 'change has', 'changes have')} not been sent yet and will be lost. Connect first to keep your work.`
    : 'Your stable’s records will be removed from this phone. You’ll need a connection to sign in again.';
}

export function SignOutButton({ variant = 'secondary' }) {
  const dispatch = useDispatch();
  const queuedCount = useSelector(selectQueuedCount);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button title="Sign out" icon="logout" variant={variant} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message={getWarning(queuedCount)}
        confirmTitle={queuedCount > 0 ? 'Sign out and lose changes' : 'Yes, sign out'}
        isDestructive={queuedCount > 0}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
