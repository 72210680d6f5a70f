import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectHorses } from '../store/horses/selectors';
import { useHorseOptions } from './horses/useHorseOptions';
import { Button, CardList, ListRow, Section } from './ui';

const PAGE_SIZE = 10;

/** A section of links to the horses of `horseIds` that still exist. Renders nothing without any. */
export function LinkedHorses({ title, horseIds }) {
  const navigation = useNavigation();
  const allHorses = useSelector(selectHorses);
  const horses = useMemo(() => allHorses.filter(({ id }) => horseIds.includes(id)), [allHorses, horseIds]);
  const options = useHorseOptions(horses);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (options.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <CardList>
        {options.slice(0, visibleCount).map(({ value: horseId, label, description, leading }) => (
          <ListRow
            key={horseId}
            label={label}
            title={label}
            subtitle={description}
            leading={leading}
            onPress={() => navigation.navigate('HorseDetail', { horseId })}
          />
        ))}
        {options.length > visibleCount && (
          <Button
            title="Show more horses"
            variant="plain"
            onPress={() => setVisibleCount(visibleCount * 2)}
          />
        )}
      </CardList>
    </Section>
  );
}
