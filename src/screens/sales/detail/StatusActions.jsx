import { useDispatch, useSelector } from 'react-redux';
import { OfflineNotice } from '../../../components/sync/OfflineNotice';
import { ConfirmButton } from '../../../components/ui';
import { PUBLIC_STATUSES } from '../../../domain/sales/listings';
import { deleteListing, markListingSold, withdrawListing } from '../../../store/sales/thunks';
import { selectIsOnline } from '../../../store/session/selectors';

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
        <ConfirmButton
          title="Mark sold"
          icon="handshake-outline"
          variant="tonal"
          isDisabled={!isOnline}
          dialog={{
            title: `Mark ${horseName} as sold?`,
            message: 'The page will show a Sold banner, hide the price and take no more enquiries.',
            confirmTitle: 'Yes, mark sold',
          }}
          onConfirm={() => dispatch(markListingSold(listing.id))}
        />
      )}
      {isPublic && (
        <ConfirmButton
          title="Withdraw"
          icon="eye-off-outline"
          variant="secondary"
          isDisabled={!isOnline}
          dialog={{
            title: 'Withdraw this listing?',
            message:
              'Its page closes at once. You keep the enquiries, and can publish it again at the same address.',
            confirmTitle: 'Yes, withdraw',
          }}
          onConfirm={() => dispatch(withdrawListing(listing.id))}
        />
      )}
      {isPublic && <OfflineNotice action="Changing a listing’s status" />}
      {!isPublished && (
        <ConfirmButton
          title="Delete listing"
          variant="danger"
          dialog={{
            title: 'Delete this listing?',
            message: `Its page, its enquiries and the photos and videos added to it will be deleted. The profile of ${horseName} is not changed.`,
            confirmTitle: 'Yes, delete',
            isDestructive: true,
          }}
          onConfirm={handleDelete}
        />
      )}
    </>
  );
}
