import { useMemo } from 'react';
import { formatHorseSummary } from '../../domain/horses/summary';
import { useToday } from '../../hooks/useClock';
import { HorseThumbnail } from './HorseThumbnail';

/** Returns `horses` as the options of a `SelectField` or an `OptionSheet`. */
export function useHorseOptions(horses) {
  const today = useToday();
  return useMemo(
    () =>
      horses.map((horse) => ({
        value: horse.id,
        label: horse.name,
        description: formatHorseSummary(horse, today),
        leading: <HorseThumbnail horseId={horse.id} size={40} />,
      })),
    [horses, today],
  );
}
