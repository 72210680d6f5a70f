import { useSelector } from 'react-redux';
import { HORSE_STATUS_LABELS } from '../../domain/horses/schema';
import { selectIsInFoal } from '../../store/breeding/selectors';
import { QueuedBadge } from '../sync/QueuedBadge';
import { Badge } from '../ui';

export function HorseBadges({ horse }) {
  const isInFoal = useSelector((state) => selectIsInFoal(state, horse.id));
  return (
    <>
      {horse.status !== 'active' && (
        <Badge
          label={HORSE_STATUS_LABELS[horse.status]}
          tone={horse.status === 'forSale' ? 'accent' : 'neutral'}
        />
      )}
      {isInFoal && <Badge label="In foal" tone="breeding" />}
      {horse.breedingOnly && <Badge label="Breeding only" tone="breeding" />}
      <QueuedBadge recordId={horse.id} />
    </>
  );
}
