import { useSelector } from 'react-redux';
import { VisitRow } from '../../components/tasks/VisitRow';
import { CardList, Section } from '../../components/ui';
import { selectPlannedVisits } from '../../store/tasks/selectors';

/** The next vet task and the next farrier task of a horse. */
export function HorseCareCard({ horseId }) {
  const visits = useSelector(selectPlannedVisits).filter(({ horseIds }) => horseIds.includes(horseId));
  const nextVisits = ['vet', 'farrier']
    .map((category) => visits.find((task) => task.category === category))
    .filter(Boolean);

  if (nextVisits.length === 0) {
    return null;
  }
  return (
    <Section title="Next vet and farrier">
      <CardList>
        {nextVisits.map((task) => (
          <VisitRow key={task.id} task={task} />
        ))}
      </CardList>
    </Section>
  );
}
