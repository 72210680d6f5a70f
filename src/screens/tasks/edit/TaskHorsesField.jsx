import { useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { HorseAlertLine } from '../../../components/horses/HorseAlertLine';
import { HorsesField } from '../../../components/horses/HorsesField';
import { Button, ConfirmDialog } from '../../../components/ui';
import { isExcludedFromCategory, isSuggestedHorse } from '../../../domain/tasks/horseSuggestions';
import { joinNames } from '../../../domain/text/format';
import { selectHorses } from '../../../store/horses/selectors';

/** Asks whenever the form holds a breeding-only mare for training, however she came to be in it. */
function BreedingOnlyDialog({ horses, category, baseRecord }) {
  const { field } = useController({ name: 'horseIds' });
  const horseIds = field.value;
  const [confirmedIds, setConfirmedIds] = useState(
    baseRecord?.category === 'training' ? baseRecord.horseIds : [],
  );
  const mares = horses.filter(
    (horse) =>
      isExcludedFromCategory(horse, category) &&
      horseIds.includes(horse.id) &&
      !confirmedIds.includes(horse.id),
  );
  const mareIds = mares.map(({ id }) => id);

  // Either button closes the dialog, which removes the mares. Confirming then restores them.
  function restoreMares() {
    setConfirmedIds([...confirmedIds, ...mareIds]);
    field.onChange(horseIds);
  }

  return (
    <ConfirmDialog
      isVisible={mares.length > 0}
      title="Train a breeding-only mare?"
      message={`${joinNames(mares.map(({ name }) => name))} ${mares.length === 1 ? 'is' : 'are'} marked as breeding only.`}
      confirmTitle="Include anyway"
      cancelTitle="Leave out"
      onConfirm={restoreMares}
      onClose={() => field.onChange(horseIds.filter((id) => !mareIds.includes(id)))}
    />
  );
}

function describeHiddenHorses(horses) {
  return joinNames(
    [...new Set(horses.map(({ status }) => (status === 'sold' ? 'sold' : 'breeding-only')))].sort(),
  );
}

export function TaskHorsesField({ baseRecord }) {
  const horses = useSelector(selectHorses);
  const [category, horseIds] = useWatch({ name: ['category', 'horseIds'] });
  const [isShowingAll, setIsShowingAll] = useState(false);
  const { listedHorses, hiddenHorses } = useMemo(() => {
    const isListed = (horse) =>
      isShowingAll || isSuggestedHorse(horse, category) || horseIds.includes(horse.id);
    return {
      listedHorses: horses.filter(isListed),
      hiddenHorses: horses.filter((horse) => !isListed(horse)),
    };
  }, [category, horseIds, horses, isShowingAll]);

  return (
    <>
      <HorsesField
        horses={listedHorses}
        bulkHorses={horses.filter((horse) => isSuggestedHorse(horse, category))}
        placeholder="No horse"
      >
        {hiddenHorses.length > 0 && (
          <Button
            title={`Show ${describeHiddenHorses(hiddenHorses)}`}
            variant="secondary"
            isCompact
            onPress={() => setIsShowingAll(true)}
          />
        )}
      </HorsesField>
      <HorseAlertLine horseIds={horseIds} lineCount={4} />
      <BreedingOnlyDialog horses={horses} category={category} baseRecord={baseRecord} />
    </>
  );
}
