import { memo, useCallback } from 'react';
import { Button } from '../../../components/ui';
import { PERIOD_LABELS } from '../../../domain/tasks/filters';
import { useToday } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useServices';
import { useTaskFilters } from '../../../hooks/useTaskFilters';
import { useTheme } from '../../../theme/theme';

/** Sets the period filter to one date. It is memoised because a render resets the open Android dialog. */
export const BoardDatePicker = memo(function BoardDatePicker({ onClose }) {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const today = useToday();
  const [{ period }, updateFilters] = useTaskFilters();
  const selectDate = useCallback(
    (date) => updateFilters({ period: date === today ? 'today' : date }),
    [today, updateFilters],
  );
  return (
    <>
      <DatePicker
        mode="date"
        value={period in PERIOD_LABELS ? today : period}
        accentColor={colors.primary}
        colorScheme={colorScheme}
        onChange={selectDate}
        onClose={onClose}
      />
      <Button title="Done" variant="tonal" isCompact onPress={onClose} />
    </>
  );
});
