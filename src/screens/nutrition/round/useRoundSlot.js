import { useCallback, useState } from 'react';
import { getCurrentSlot } from '../../../domain/nutrition/slots';
import { MINUTE_MS } from '../../../domain/time/calendar';
import { useClock } from '../../../hooks/useClock';

const SELECTION_TIMEOUT_MS = 30 * MINUTE_MS;

/**
 * Returns `[slot, selectSlot]`. The slot follows the clock, except for a while after a selection, `{ slot, selectedAt }`.
 * Each new log selects its slot again, so a round that runs late does not change under the user's finger.
 */
export function useRoundSlot(initialSelection) {
  const [selection, setSelection] = useState(initialSelection);
  const slot = useClock((now, timeZone) =>
    selection && now - selection.selectedAt < SELECTION_TIMEOUT_MS
      ? selection.slot
      : getCurrentSlot(now, timeZone),
  );
  const selectSlot = useCallback((nextSlot) => setSelection({ slot: nextSlot, selectedAt: Date.now() }), []);
  return [slot, selectSlot];
}
