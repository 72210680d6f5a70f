import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { usePagedItems } from '../../hooks/usePagedItems';
import { selectHorses } from '../../store/horses/selectors';
import { CardList, ListRow, Section } from '../ui';
import { useHorseOptions } from './useHorseOptions';

/** A section of links to the horses of `horseIds` that still exist. Renders nothing without any. */
export function LinkedHorses({ title, horseIds }) {
  const navigation = useNavigation();
  const allHorses = useSelector(selectHorses);
  const horses = useMemo(() => allHorses.filter(({ id }) => horseIds.includes(id)), [allHorses, horseIds]);
  const { visibleItems, showNextPage } = usePagedItems(useHorseOptions(horses));

  if (horses.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <CardList>
        {visibleItems.map(({ value: horseId, label, description, leading }) => (
          <ListRow
            key={horseId}
            label={label}
            title={label}
            subtitle={description}
            leading={leading}
            onPress={() => navigation.navigate('HorseDetail', { horseId })}
          />
        ))}
        {showNextPage && <ListRow title="Show more horses" titleColor="primary" onPress={showNextPage} />}
      </CardList>
    </Section>
  );
}
