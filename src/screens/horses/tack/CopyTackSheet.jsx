import { useSelector, useStore } from 'react-redux';
import { useHorseOptions } from '../../../components/horses/useHorseOptions';
import { OptionSheet } from '../../../components/ui';
import { listTackCopies } from '../../../domain/tack/tackItems';
import { formatCount } from '../../../domain/text/format';
import { useToast } from '../../../hooks/useToast';
import { selectTackItems, selectTackSources } from '../../../store/tack/selectors';

const NO_HORSES = [];

/** Picks another horse, and passes `onCopy` those of its items that `getExistingItems()` lacks. */
export function CopyTackSheet({ isVisible, horseId, getExistingItems, onCopy, onClose }) {
  const store = useStore();
  const showToast = useToast();
  const sources = useSelector((state) => (isVisible ? selectTackSources(state, horseId) : NO_HORSES));

  function copyFromHorse(sourceId) {
    const copies = listTackCopies(selectTackItems(store.getState(), sourceId), getExistingItems());
    onCopy(copies);
    showToast({
      message:
        copies.length > 0
          ? `${formatCount(copies.length, 'item')} copied`
          : 'That tack is already listed here.',
    });
  }

  return (
    <OptionSheet
      isVisible={isVisible}
      title="Copy tack from"
      options={useHorseOptions(sources)}
      emptyMessage="No other horse has tack yet."
      onChange={copyFromHorse}
      onClose={onClose}
    />
  );
}
