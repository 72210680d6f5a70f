import { useDispatch } from 'react-redux';
import { Badge, Button, CardList, IconTile, ListRow } from '../../components/ui';
import { setConflictPostponed } from '../../store/slices/mutationQueue';
import { switchStable } from '../../store/slices/session';
import { useMutationCaption } from './useMutationCaption';

export function MutationCard({ mutation }) {
  const dispatch = useDispatch();
  const { conflict, label, stableId } = mutation;

  function reviewConflict() {
    dispatch(setConflictPostponed({ conflict, isPostponed: false }));
    dispatch(switchStable(stableId));
  }

  return (
    <CardList>
      <ListRow
        title={label}
        subtitle={useMutationCaption(mutation)}
        leading={
          <IconTile
            icon={conflict ? 'cloud-alert-outline' : 'cloud-upload-outline'}
            tone={conflict ? 'accent' : 'neutral'}
          />
        }
        trailing={
          conflict ? (
            <Button title="Review" variant="tonal" isCompact onPress={reviewConflict} />
          ) : (
            <Badge label="Queued" />
          )
        }
      />
    </CardList>
  );
}
