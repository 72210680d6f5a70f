import { OptionSheet, useDeferredAction } from '../ui';
import { useHorseOptions } from './useHorseOptions';

/** Picks one of `horses`. `onSelect(horseId)` runs once the sheet is hidden, so it can open a screen. */
export function HorsePickerSheet({ horses, title = 'Which horse?', onSelect, ...sheetProps }) {
  const { closeThenRun, handleHidden } = useDeferredAction(sheetProps.onClose);

  return (
    <OptionSheet
      title={title}
      options={useHorseOptions(horses)}
      onChange={(horseId) => closeThenRun(() => onSelect(horseId))}
      onHidden={handleHidden}
      {...sheetProps}
    />
  );
}
