import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { ParentSuggestions } from '../../../components/horses/ParentSuggestions';
import { FormCard, IconButton, TextField } from '../../../components/ui';
import { toPedigreeFormValues } from '../../../domain/horses/formSchema';
import { setAncestor } from '../../../domain/pedigree/edits';
import { formatPathLabel, PARENT_FIELDS_BY_SIDE } from '../../../domain/pedigree/tree';
import { selectHorseLookup } from '../../../store/pedigree/selectors';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false };

function ParentField({ horseId, side }) {
  const { getValues, setValue, formState } = useFormContext();
  const getHorse = useSelector(selectHorseLookup);
  const { idField, nameField } = PARENT_FIELDS_BY_SIDE[side];
  const [parentId, name] = useWatch({ name: [idField, nameField] });
  const parent = getHorse(parentId);
  const label = formatPathLabel(side);

  function setParent(ancestor) {
    const horse = { ...getValues(), id: horseId };
    const values = toPedigreeFormValues({
      ...horse,
      ...setAncestor({ horse, path: side, ancestor, getHorse }),
    });
    for (const [field, value] of Object.entries(values)) {
      setValue(field, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    }
  }

  return (
    <>
      <TextField
        {...NAME_INPUT_PROPS}
        name={nameField}
        label={label}
        placeholder="Any name, or one of your horses"
        hint={parent && 'Linked to this horse’s profile and pedigree.'}
        trailing={
          parent && (
            <IconButton
              icon="link-variant-off"
              variant="plain"
              label={`Unlink ${parent.name}`}
              onPress={() => setParent({ name, horseId: null })}
            />
          )
        }
        onChangeText={(text) => setParent({ name: text, horseId: null })}
      />
      {!parent && <ParentSuggestions horseId={horseId} side={side} query={name} onSelect={setParent} />}
    </>
  );
}

export function PedigreeFields({ horseId }) {
  const getHorse = useSelector(selectHorseLookup);
  const dam = getHorse(useWatch({ name: 'damId' }));
  const isInherited = Boolean(dam?.sireName);
  return (
    <FormCard title="Pedigree">
      <ParentField horseId={horseId} side="s" />
      <ParentField horseId={horseId} side="d" />
      <TextField
        {...NAME_INPUT_PROPS}
        name="damsireName"
        label="Damsire"
        readOnly={isInherited}
        hint={
          isInherited ? `From the pedigree of ${dam.name}.` : 'Add earlier generations on the Pedigree tab.'
        }
      />
    </FormCard>
  );
}
