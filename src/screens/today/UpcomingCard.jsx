import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { VisitRow } from '../../components/tasks/VisitRow';
import { CardHeader, CardList, IconTile, ListRow } from '../../components/ui';
import { getGestation } from '../../domain/breeding/gestation';
import { formatFoalingCountdown } from '../../domain/breeding/summary';
import { selectUpcomingFoalings } from '../../store/breeding/selectors';
import { selectHorseName } from '../../store/horses/selectors';
import { selectUpcomingVisits } from '../../store/tasks/selectors';
import { useOpenTaskBoard } from './useOpenTaskBoard';

const MAX_ROW_COUNT = 6;

function FoalingRow({ details, today }) {
  const navigation = useNavigation();
  const mareName = useSelector((state) => selectHorseName(state, details.cycle.mareId));
  return (
    <ListRow
      title={`${mareName} due to foal`}
      subtitle={formatFoalingCountdown(getGestation(details, today))}
      leading={<IconTile icon="dna" tone="breeding" />}
      onPress={() => navigation.navigate('CycleDetail', { cycleId: details.cycle.id })}
    />
  );
}

/** The vet and farrier work of the next seven days, and the mares that are close to foaling. */
export function UpcomingCard({ today }) {
  const navigation = useNavigation();
  const openTaskBoard = useOpenTaskBoard();
  const visits = useSelector((state) => selectUpcomingVisits(state, today));
  const foalings = useSelector((state) => selectUpcomingFoalings(state, today));

  return (
    <CardList>
      <CardHeader title="Coming up" />
      {visits.slice(0, MAX_ROW_COUNT).map((task) => (
        <VisitRow key={task.id} task={task} />
      ))}
      {visits.length > MAX_ROW_COUNT && (
        <ListRow
          title={`${visits.length - MAX_ROW_COUNT} more this week`}
          titleColor="primary"
          onPress={() => openTaskBoard({ period: 'week' })}
        />
      )}
      {foalings.slice(0, MAX_ROW_COUNT).map((details) => (
        <FoalingRow key={details.cycle.id} details={details} today={today} />
      ))}
      {foalings.length > MAX_ROW_COUNT && (
        <ListRow
          title={`${foalings.length - MAX_ROW_COUNT} more due to foal`}
          titleColor="primary"
          onPress={() => navigation.navigate('Breeding')}
        />
      )}
      {visits.length + foalings.length === 0 && (
        <ListRow
          title="No vet or farrier in the next seven days"
          titleVariant="body"
          titleColor="textMuted"
          leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
        />
      )}
    </CardList>
  );
}
