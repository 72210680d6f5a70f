import { FormProvider, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { ParentSuggestions } from '../../../components/horses/ParentSuggestions';
import { Button, Column, Sheet, TextField } from '../../../components/ui';
import { findAncestorOwner } from '../../../domain/pedigree/changes';
import { ancestorFormSchema } from '../../../domain/pedigree/formSchema';
import { ANCESTOR_PATHS, formatPathLabel } from '../../../domain/pedigree/tree';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectHorseLookup } from '../../../store/pedigree/selectors';
import { saveAncestor } from '../../../store/pedigree/thunks';

function AncestorForm({ horse, pedigree, path, onPathChange }) {
  const dispatch = useDispatch();
  const getHorse = useSelector(selectHorseLookup);
  const current = pedigree[path];
  const { form, baseRecord } = useRecordForm({
    record: horse,
    schema: ancestorFormSchema,
    toFormValues: () => ({ name: current.name ?? '' }),
  });
  const query = useWatch({ control: form.control, name: 'name' });
  const { owner, ownerPath } = findAncestorOwner({ horse, path, getHorse });
  const isLinkable = ownerPath.length === 1;
  const nextEmptyPath = ANCESTOR_PATHS.slice(ANCESTOR_PATHS.indexOf(path) + 1).find(
    (laterPath) => !pedigree[laterPath].name,
  );

  function saveAndContinue(ancestor, nextPath) {
    dispatch(saveAncestor({ horse: baseRecord, path, ancestor }));
    onPathChange(nextPath);
  }

  function submitName(nextPath) {
    return form.handleSubmit(({ name }) =>
      saveAndContinue({ name, horseId: name === current.name ? current.horseId : null }, nextPath),
    )();
  }

  return (
    <FormProvider {...form}>
      <TextField
        name="name"
        label="Name"
        placeholder={isLinkable ? 'Any name, or one of your horses' : undefined}
        hint={owner.id === horse.id ? undefined : `This also changes the pedigree of ${owner.name}.`}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType={nextEmptyPath ? 'next' : 'done'}
        onSubmitEditing={() => submitName(nextEmptyPath ?? null)}
      />
      {isLinkable && (
        <ParentSuggestions
          horseId={owner.id}
          side={ownerPath}
          query={query}
          onSelect={(ancestor) => saveAndContinue(ancestor, null)}
        />
      )}
      <Column gap="sm">
        <Button title="Save" onPress={() => submitName(null)} />
        {nextEmptyPath && (
          <Button
            title="Save and add the next"
            variant="secondary"
            onPress={() => submitName(nextEmptyPath)}
          />
        )}
      </Column>
    </FormProvider>
  );
}

/** Returns "Dam of Cardento" where that name is known, and "Sire’s dam" otherwise. */
function formatTitle({ horse, pedigree, path }) {
  const offspringName = path.length === 1 ? horse.name : pedigree[path.slice(0, -1)].name;
  return offspringName ? `${formatPathLabel(path.at(-1))} of ${offspringName}` : formatPathLabel(path);
}

/** Edits the ancestor at `path`, and is hidden while that is null. */
export function AncestorSheet(formProps) {
  const { path, onPathChange } = formProps;
  return (
    <Sheet
      isVisible={path !== null}
      title={path && formatTitle(formProps)}
      onClose={() => onPathChange(null)}
    >
      {path && <AncestorForm key={path} {...formProps} />}
    </Sheet>
  );
}
