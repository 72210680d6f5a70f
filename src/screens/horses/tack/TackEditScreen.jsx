import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { ChipField, DeleteButton, FormCard, FormScreen, TextField } from '../../../components/ui';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { tackFormSchema, toTackFormValues } from '../../../domain/tack/formSchema';
import { TACK_TYPE_LABELS } from '../../../domain/tack/schema';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectRecord } from '../../../store/records/selectors';
import { addTackItems, deleteTackItem, updateTackItem } from '../../../store/tack/thunks';

const SIZE_EXAMPLE_BY_TYPE = {
  saddle: '17.5″ MW',
  bridle: 'Cob or Full',
  bit: '135 mm',
  girth: '130 cm',
  pad: 'Full',
  boots: 'M',
  rug: '6′6″',
};

/** Route parameters: `{ horseId, tackItemId? }`. */
export function TackEditScreen({ navigation, route }) {
  const { horseId, tackItemId } = route.params;
  const dispatch = useDispatch();
  const record = useSelector((state) => selectRecord(state, 'tackItems', tackItemId, horseId));
  const { form, baseRecord } = useRecordForm({
    record,
    schema: tackFormSchema,
    toFormValues: toTackFormValues,
  });
  const sizeExample = SIZE_EXAMPLE_BY_TYPE[useWatch({ control: form.control, name: 'type' })];

  function handleSubmit(fields) {
    dispatch(baseRecord ? updateTackItem({ baseRecord, fields }) : addTackItems(horseId, [fields]));
    navigation.goBack();
  }

  return (
    <FormScreen title={baseRecord ? 'Edit tack' : 'New tack'} form={form} onSubmit={handleSubmit}>
      <FormCard>
        <ChipField name="type" label="Type" options={toOptions(TACK_TYPE_LABELS)} />
        <TextField name="description" label="Description" hint="Its make, colour or where it hangs." />
        <TextField
          name="size"
          label="Size"
          hint={sizeExample && `For example ${sizeExample}.`}
          autoCorrect={false}
        />
      </FormCard>
      {baseRecord && (
        <DeleteButton
          title="Delete item"
          question="Delete this item?"
          message={`“${baseRecord.description}” will be removed from this horse’s tack.`}
          onDelete={() => dispatch(deleteTackItem(baseRecord))}
        />
      )}
    </FormScreen>
  );
}
