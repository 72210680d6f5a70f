import { useDispatch, useSelector } from 'react-redux';
import { FormCard, FormScreen, TextField } from '../../../components/ui';
import { embryoFormSchema, toEmbryoFormValues } from '../../../domain/breeding/formSchema';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectEmbryo } from '../../../store/breeding/selectors';
import { saveEmbryo } from '../../../store/breeding/thunks';
import { EmbryoAgeField } from './EmbryoAgeField';
import { SireField } from './SireField';

/** Edits `route.params.embryoId`, or adds a bought embryo. The parentage of a flushed one belongs to its cycle. */
export function EmbryoEditScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { form, baseRecord } = useRecordForm({
    record: useSelector((state) => selectEmbryo(state, route.params?.embryoId)),
    schema: embryoFormSchema,
    toFormValues: toEmbryoFormValues,
  });

  function handleSubmit(fields) {
    dispatch(saveEmbryo({ baseRecord, fields }));
    navigation.goBack();
  }

  return (
    <FormScreen title={baseRecord ? 'Edit embryo' : 'Bought embryo'} form={form} onSubmit={handleSubmit}>
      <FormCard>
        <TextField
          name="label"
          label="Label"
          placeholder="As on the straw"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <EmbryoAgeField />
      </FormCard>
      {!baseRecord?.donorMareId && (
        <FormCard title="Parentage">
          <SireField idField="sireId" nameField="sireName" label="Sire" />
          <TextField name="donorMareName" label="Donor mare" autoCapitalize="words" autoCorrect={false} />
        </FormCard>
      )}
    </FormScreen>
  );
}
