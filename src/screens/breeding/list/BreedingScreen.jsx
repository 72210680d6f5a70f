import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import {
  IconButton,
  NavigationBar,
  Screen,
  ScreenBlock,
  ScreenHeader,
  SegmentedControl,
  SkeletonList,
} from '../../../components/ui';
import { formatCount, joinDetails } from '../../../domain/text/format';
import { selectCycles, selectEmbryos, selectIsBreedingLoaded } from '../../../store/breeding/selectors';
import { selectIsStaff } from '../../../store/session/selectors';
import { CycleList } from './CycleList';
import { EmbryoList } from './EmbryoList';

const SEGMENTS = [
  { value: 'mares', label: 'Mares', addLabel: 'New cycle', addRoute: 'CycleEdit' },
  { value: 'embryos', label: 'Embryos', addLabel: 'Add a bought embryo', addRoute: 'EmbryoEdit' },
];

function formatTotals(cycles, embryos) {
  const countByStatus = (records, status) => records.filter((record) => record.status === status).length;
  const pregnantCount = countByStatus(cycles, 'pregnant');
  const openCount = countByStatus(cycles, 'open');
  const storedCount = countByStatus(embryos, 'stored');
  return joinDetails([
    pregnantCount > 0 && `${pregnantCount} in foal`,
    openCount > 0 && `${openCount} open`,
    storedCount > 0 && `${formatCount(storedCount, 'embryo')} stored`,
  ]);
}

export function BreedingScreen({ navigation }) {
  const cycles = useSelector(selectCycles);
  const embryos = useSelector(selectEmbryos);
  const isLoaded = useSelector(selectIsBreedingLoaded);
  const isStaff = useSelector(selectIsStaff);
  const [segment, setSegment] = useState('mares');
  const { addLabel, addRoute } = SEGMENTS.find(({ value }) => value === segment);
  const openForm = isStaff ? () => navigation.navigate(addRoute) : undefined;

  return (
    <Screen>
      <NavigationBar>
        {isStaff && <IconButton icon="plus" label={addLabel} onPress={openForm} />}
      </NavigationBar>
      <ScreenHeader title="Breeding" subtitle={formatTotals(cycles, embryos)} />
      <SyncBanner />
      <ScreenBlock>
        <SegmentedControl label="Show" options={SEGMENTS} value={segment} onChange={setSegment} />
        {!isLoaded && <SkeletonList rowCount={4} imageSize={52} />}
      </ScreenBlock>
      {isLoaded && segment === 'mares' && <CycleList cycles={cycles} onAdd={openForm} />}
      {isLoaded && segment === 'embryos' && <EmbryoList embryos={embryos} onAdd={openForm} />}
    </Screen>
  );
}
