import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, EmptyState, Section, SkeletonList } from '../../components/ui';
import { usePagedItems } from '../../hooks/usePagedItems';
import {
  selectActiveCycle,
  selectCycles,
  selectEmbryos,
  selectIsBreedingLoaded,
} from '../../store/breeding/selectors';
import { selectHorse } from '../../store/horses/selectors';
import { selectIsStaff } from '../../store/session/selectors';
import { CycleCard } from './CycleCard';
import { EmbryoCard } from './EmbryoCard';

function NewCycleButton({ horse, variant }) {
  const navigation = useNavigation();
  const canStart = useSelector((state) => selectIsStaff(state) && !selectActiveCycle(state, horse.id));
  const isMare = horse.sex === 'mare';
  const initialFields = isMare ? { mareId: horse.id } : { stallionId: horse.id, stallionName: horse.name };
  return (
    canStart && (
      <Button
        title={isMare ? 'Start a cycle' : 'Start a cycle as sire'}
        icon="plus"
        variant={variant}
        onPress={() => navigation.navigate('CycleEdit', { initialFields })}
      />
    )
  );
}

function PagedSection({ title, records, renderRecord }) {
  const { visibleItems, showNextPage } = usePagedItems(records);

  if (records.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {visibleItems.map(renderRecord)}
      {showNextPage && <Button title="Show more" variant="secondary" onPress={showNextPage} />}
    </Section>
  );
}

/** A mare's cycles and embryos, or those that a male sired. */
export function HorseBreedingTab({ horseId }) {
  const horse = useSelector((state) => selectHorse(state, horseId));
  const isLoaded = useSelector(selectIsBreedingLoaded);
  const cycles = useSelector(selectCycles).filter(({ mareId, stallionId }) =>
    [mareId, stallionId].includes(horseId),
  );
  const embryos = useSelector(selectEmbryos).filter(({ donorMareId, sireId }) =>
    [donorMareId, sireId].includes(horseId),
  );

  if (!isLoaded) {
    return <SkeletonList rowCount={2} imageSize={52} />;
  }
  const isMare = horse.sex === 'mare';
  if (cycles.length + embryos.length === 0) {
    return (
      <EmptyState
        isInline
        icon="dna"
        tone="breeding"
        title="No breeding record"
        message={isMare ? 'Her cycles and embryos appear here.' : 'The cycles he has sired appear here.'}
      >
        <NewCycleButton horse={horse} />
      </EmptyState>
    );
  }
  return (
    <>
      <NewCycleButton horse={horse} variant="tonal" />
      <PagedSection
        title={isMare ? 'Cycles' : 'Cycles sired'}
        records={cycles}
        renderRecord={(cycle) => <CycleCard key={cycle.id} cycle={cycle} />}
      />
      <PagedSection
        title="Embryos"
        records={embryos}
        renderRecord={(embryo) => <EmbryoCard key={embryo.id} embryo={embryo} />}
      />
    </>
  );
}
