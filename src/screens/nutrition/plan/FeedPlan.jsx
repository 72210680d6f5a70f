import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  FloatingButton,
  NoMatchState,
  Screen,
  ScreenBlock,
  ScreenSkeleton,
  SearchField,
} from '../../../components/ui';
import { formatCount } from '../../../domain/text/format';
import { searchEntries } from '../../../domain/text/search';
import { selectFeedPlan, selectIsFeedLoaded } from '../../../store/nutrition/selectors';
import { FeedHeader } from '../FeedHeader';
import { CellSheet } from './CellSheet';
import { PlanGrid } from './PlanGrid';

function SearchableGrid({ rows, date }) {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [openCell, setOpenCell] = useState(null);
  const visibleRows = searchEntries(rows, query);

  const handleCellPress = useCallback(
    ({ isEmpty, ...cell }) => (isEmpty ? navigation.navigate('FeedItemEdit', cell) : setOpenCell(cell)),
    [navigation],
  );

  return (
    <>
      <ScreenBlock>
        <SearchField
          label="Search the plan"
          placeholder="Horse, stall or product"
          value={query}
          onChange={setQuery}
        />
      </ScreenBlock>
      {visibleRows.length > 0 ? (
        <PlanGrid rows={visibleRows} date={date} onCellPress={handleCellPress} />
      ) : (
        <NoMatchState title="Nothing in the plan matches" onClear={() => setQuery('')} />
      )}
      <FloatingButton label="Add to the plan" onPress={() => navigation.navigate('FeedItemEdit')} />
      <CellSheet
        row={rows.find(({ id }) => id === openCell?.horseId)}
        slot={openCell?.slot}
        onClose={() => setOpenCell(null)}
      />
    </>
  );
}

/** The Plan mode of the Nutrition Board. */
export function FeedPlan({ date, onModeChange }) {
  const navigation = useNavigation();
  const isLoaded = useSelector(selectIsFeedLoaded);
  const rows = useSelector((state) => selectFeedPlan(state, date));
  const planCount = rows.filter(({ itemCount }) => itemCount > 0).length;
  const subtitle = planCount > 0 ? `Plans for ${formatCount(planCount, 'horse')}` : 'Feeding plans';

  return (
    <Screen isFullWidth>
      <FeedHeader subtitle={subtitle} mode="plan" canPrint={planCount > 0} onModeChange={onModeChange} />
      {!isLoaded && <ScreenSkeleton imageSize={40} />}
      {isLoaded && rows.length > 0 && <SearchableGrid rows={rows} date={date} />}
      {isLoaded && rows.length === 0 && (
        <EmptyState
          title="No horses to feed yet"
          message="Each horse gets a row here, with its feed for the day."
        >
          <Button title="Add a horse" icon="plus" onPress={() => navigation.navigate('HorseEdit')} />
        </EmptyState>
      )}
    </Screen>
  );
}
