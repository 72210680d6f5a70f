import { useState } from 'react';
import { Button, Chip, ChipRow, EmptyState, ScreenBlock, ScreenList } from '../../../components/ui';
import { isActiveCycle } from '../../../domain/breeding/cycles';
import { CycleCard } from '../CycleCard';

const STATUS_FILTERS = [
  { title: 'Active', emptyTitle: 'No active cycles', isMatch: isActiveCycle },
  { title: 'In foal', emptyTitle: 'No mares in foal', isMatch: ({ status }) => status === 'pregnant' },
  { title: 'Open', emptyTitle: 'No open cycles', isMatch: ({ status }) => status === 'open' },
  { title: 'Past', emptyTitle: 'No past cycles', isMatch: (cycle) => !isActiveCycle(cycle) },
  { title: 'All', isMatch: () => true },
];

const renderCycle = ({ item }) => <CycleCard cycle={item} />;

/** `onAdd` is undefined for a user who may not start a cycle. */
export function CycleList({ cycles, onAdd }) {
  const [filter, setFilter] = useState(STATUS_FILTERS[0]);

  if (cycles.length === 0) {
    return (
      <EmptyState
        title="No breeding cycles yet"
        message="Follow each mare from covering to foaling, with her scans and due date."
      >
        {onAdd && <Button title="Start a cycle" icon="plus" onPress={onAdd} />}
      </EmptyState>
    );
  }
  return (
    <>
      <ScreenBlock>
        <ChipRow>
          {STATUS_FILTERS.map((option) => (
            <Chip
              key={option.title}
              title={option.title}
              count={cycles.filter(option.isMatch).length}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
      </ScreenBlock>
      <ScreenList
        key={filter.title}
        data={cycles.filter(filter.isMatch)}
        renderItem={renderCycle}
        ListEmptyComponent={
          <EmptyState isInline icon="filter-outline" tone="neutral" title={filter.emptyTitle}>
            <Button title="Clear filters" variant="tonal" onPress={() => setFilter(STATUS_FILTERS.at(-1))} />
          </EmptyState>
        }
      />
    </>
  );
}
