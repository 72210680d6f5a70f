import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { DateField, FormCard, FormScreen, ChipField } from '../../../components/ui';
import { createCycleFormSchema, toCycleFormValues } from '../../../domain/breeding/formSchema';
import { BREEDING_METHOD_LABELS } from '../../../domain/breeding/schema';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { useToday } from '../../../hooks/useClock';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectActiveCycleError, selectCycleDetails } from '../../../store/breeding/selectors';
import { startCycle, updateCycle } from '../../../store/breeding/thunks';
import { MareField } from './MareField';
import { SireField } from './SireField';
import { SourceEmbryoField } from './SourceEmbryoField';

/** An existing cycle cannot become or stop being a transfer, because that decides who the dam is. */
function listMethodOptions(baseRecord) {
  const isTransfer = (method) => method === 'embryoTransfer';
  return toOptions(BREEDING_METHOD_LABELS).filter(
    ({ value }) => !baseRecord || isTransfer(value) === isTransfer(baseRecord.method),
  );
}

/** Route parameters: `{ cycleId?, initialFields? }`. */
export function CycleEditScreen({ navigation, route }) {
  const { cycleId, initialFields } = route.params ?? {};
  const dispatch = useDispatch();
  const store = useStore();
  const today = useToday();
  const schema = useMemo(() => {
    const getMareError = (mareId) => (cycleId ? null : selectActiveCycleError(store.getState(), mareId));
    return createCycleFormSchema({ today, getMareError });
  }, [cycleId, store, today]);
  const { form, baseRecord } = useRecordForm({
    record: useSelector((state) => selectCycleDetails(state, cycleId)?.cycle),
    schema,
    toFormValues: toCycleFormValues,
    initialFields: { startDate: today, ...initialFields },
  });
  const [method, sourceEmbryoId] = useWatch({ control: form.control, name: ['method', 'sourceEmbryoId'] });
  const isNewTransfer = !baseRecord && method === 'embryoTransfer';
  const isFromEmbryo = isNewTransfer && sourceEmbryoId !== null;

  function handleSubmit(fields) {
    if (baseRecord) {
      dispatch(updateCycle({ baseRecord, fields }));
      navigation.goBack();
    } else {
      navigation.replace('CycleDetail', { cycleId: dispatch(startCycle(fields)) });
    }
  }

  return (
    <FormScreen title={baseRecord ? 'Edit cycle' : 'New cycle'} form={form} onSubmit={handleSubmit}>
      <FormCard>
        {!baseRecord && <MareField label={isNewTransfer ? 'Recipient mare' : 'Mare'} />}
        <ChipField name="method" label="Method" options={listMethodOptions(baseRecord)} />
        <DateField
          name="startDate"
          label={isFromEmbryo ? 'Transfer date' : 'Start date'}
          initialValue={today}
        />
      </FormCard>
      <FormCard title="Parentage">
        {isNewTransfer && <SourceEmbryoField embryoId={sourceEmbryoId} />}
        {!isFromEmbryo && <SireField idField="stallionId" nameField="stallionName" label="Stallion" />}
      </FormCard>
    </FormScreen>
  );
}
