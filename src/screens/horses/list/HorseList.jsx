import { useRef } from 'react';
import { HorseCard } from '../../../components/horses/HorseCard';
import { AlphabetIndex, Column, ScreenList } from '../../../components/ui';
import { SPACING } from '../../../theme/tokens';

const MIN_COUNT_FOR_INDEX = 60;

const getEntryKey = (entry) => entry.horse.id;
const renderEntry = ({ item }) => <HorseCard horse={item.horse} />;

export function HorseList({ entries }) {
  const listRef = useRef(null);
  const hasIndex = entries.length >= MIN_COUNT_FOR_INDEX;

  function scrollToInitial(initial) {
    listRef.current.scrollToIndex({
      index: entries.findIndex((entry) => entry.initial === initial),
      animated: false,
    });
  }

  return (
    <Column isFlexible>
      <ScreenList
        ref={listRef}
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        contentContainerStyle={hasIndex ? { paddingRight: SPACING.xxl } : undefined}
      />
      {hasIndex && (
        <AlphabetIndex
          letters={[...new Set(entries.map(({ initial }) => initial))]}
          onSelect={scrollToInitial}
        />
      )}
    </Column>
  );
}
