import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import {
  FloatingButton,
  IconButton,
  NoMatchState,
  Screen,
  ScreenBlock,
  ScreenHeader,
  ScreenSkeleton,
  SearchField,
} from '../../../components/ui';
import { EMPTY_HORSE_FILTERS, filterHorseEntries } from '../../../domain/horses/search';
import { formatCount, joinDetails } from '../../../domain/text/format';
import { searchEntries } from '../../../domain/text/search';
import { selectHorseEntries } from '../../../store/horses/selectors';
import { selectIsLoaded } from '../../../store/records/selectors';
import { selectIsStaff, selectStable } from '../../../store/session/selectors';
import { HorseFilterChips, HorseFilterSheet } from './HorseFilters';
import { HorseList } from './HorseList';
import { HorsesEmptyState } from './HorsesEmptyState';

function formatHorseCounts(entries) {
  const forSaleCount = filterHorseEntries(entries, { status: 'forSale' }).length;
  return joinDetails([formatCount(entries.length, 'horse'), forSaleCount > 0 && `${forSaleCount} for sale`]);
}

function EmptyHorsesScreen() {
  const stable = useSelector(selectStable);
  const isLoaded = useSelector((state) => selectIsLoaded(state, 'horses'));
  return (
    <Screen>
      <ScreenHeader title="Horses" subtitle={stable.name} />
      <SyncBanner />
      {isLoaded ? <HorsesEmptyState /> : <ScreenSkeleton />}
    </Screen>
  );
}

export function HorsesScreen({ navigation }) {
  const entries = useSelector(selectHorseEntries);
  const isStaff = useSelector(selectIsStaff);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_HORSE_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  if (entries.length === 0) {
    return <EmptyHorsesScreen />;
  }

  const searchResults = searchEntries(entries, query);
  const visibleEntries = filterHorseEntries(searchResults, filters);
  const filterProps = { entries: searchResults, filters, onChange: setFilters };

  function clearFilters() {
    setQuery('');
    setFilters(EMPTY_HORSE_FILTERS);
  }

  return (
    <Screen>
      <ScreenHeader title="Horses" subtitle={formatHorseCounts(entries)}>
        <IconButton icon="tune-variant" label="Filters" onPress={() => setIsFilterSheetOpen(true)} />
      </ScreenHeader>
      <SyncBanner />
      <ScreenBlock>
        <SearchField
          label="Search horses"
          placeholder="Name, chip, sire or tag"
          value={query}
          onChange={setQuery}
        />
        <HorseFilterChips {...filterProps} />
      </ScreenBlock>
      {visibleEntries.length > 0 ? (
        <HorseList entries={visibleEntries} />
      ) : (
        <NoMatchState title="No horses match" onClear={clearFilters} />
      )}
      {isStaff && <FloatingButton label="Add a horse" onPress={() => navigation.navigate('HorseEdit')} />}
      <HorseFilterSheet
        {...filterProps}
        isVisible={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  );
}
