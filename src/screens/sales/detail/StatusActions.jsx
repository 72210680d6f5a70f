import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ConfirmDialog, Text } from '../../../components/ui';
import { PUBLIC_STATUSES } from '../../../domain/sales/listings';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { deleteListing, markListingSold, withdrawListing } from '../../../store/sales/thunks';
import { selectIsOnline } from '../../../store/session/selectors';

function ConfirmedButton({ question, message, onConfirm, ...buttonProps }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [runAction, isPending] = useAsyncAction(onConfirm);
  return (
    <>
      <Button {...buttonProps} isLoading={isPending} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isVisible={isDialogOpen}
        title={question}
        message={message}
        confirmTitle={`Yes, ${buttonProps.title.toLowerCase()}`}
        isDestructive={buttonProps.variant === 'danger'}
        onConfirm={runAction}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

export function StatusActions({ listing, horseName, onDelete }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isPublished = listing.status === 'published';
  const isPublic = PUBLIC_STATUSES.includes(listing.status);

  function handleDelete() {
    onDelete?.();
    dispatch(deleteListing(listing));
  }

  return (
    <>
      {isPublished && (
        <ConfirmedButton
          title="Mark sold"
          icon="handshake-outline"
          variant="tonal"
          isDisabled={!isOnline}
          question={`Mark ${horseName} as sold?`}
          message="The page will show a Sold banner, hide the price and take no more enquiries."
          onConfirm={() => dispatch(markListingSold(listing.id))}
        />
      )}
      {isPublic && (
        <ConfirmedButton
          title="Withdraw"
          icon="eye-off-outline"
          variant="secondary"
          isDisabled={!isOnline}
          question="Withdraw this listing?"
          message="Its page closes at once. You keep the enquiries, and can publish it again at the same address."
          onConfirm={() => dispatch(withdrawListing(listing.id))}
        />
      )}
      {isPublic && !isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          Changing a listing’s status needs a connection.
        </Text>
      )}
      {!isPublished && (
        <ConfirmedButton
          title="Delete listing"
          variant="danger"
          question="Delete this listing?"
          message={`Its page, its enquiries and the photos and videos added to it will be deleted. The profile of ${horseName} is not changed.`}
          onConfirm={handleDelete}
        />
      )}
    </>
  );
}
