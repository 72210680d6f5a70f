import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, CardList, EmptyState } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { refreshInvitations } from '../../store/invitations/thunks';
import { selectIsOnline, selectUser } from '../../store/session/selectors';

export function VerificationCard() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { auth } = useServices();
  const { email } = useSelector(selectUser);
  const isOnline = useSelector(selectIsOnline);
  const [isLinkSent, setIsLinkSent] = useState(false);

  const [sendLink, isSending] = useAsyncAction(async () => {
    await auth.sendVerification();
    if (isLinkSent) {
      showToast({ message: 'We’ve sent a new link.' });
    }
    setIsLinkSent(true);
  });
  const [checkVerification, isChecking] = useAsyncAction(async () => {
    const { needsVerification } = await dispatch(refreshInvitations());
    if (needsVerification) {
      showToast({ message: 'Your address isn’t verified yet. Open the link in the email first.' });
    }
  });

  return (
    <CardList>
      <EmptyState
        isInline
        icon={isLinkSent ? 'email-fast-outline' : 'email-lock-outline'}
        title={isLinkSent ? 'Check your email' : 'Verify your email first'}
        message={
          isLinkSent
            ? `Open the link we sent to ${email}, then come back here. It may be in your spam folder.`
            : `An invitation is waiting for ${email}. To open it, show that this address is yours.`
        }
      >
        <Button
          title={isLinkSent ? 'Send the link again' : 'Email me a link'}
          variant={isLinkSent ? 'secondary' : 'primary'}
          isLoading={isSending}
          isDisabled={!isOnline}
          onPress={sendLink}
        />
        <Button
          title="I’ve opened the link"
          variant={isLinkSent ? 'primary' : 'secondary'}
          isLoading={isChecking}
          isDisabled={!isOnline}
          onPress={checkVerification}
        />
      </EmptyState>
    </CardList>
  );
}
