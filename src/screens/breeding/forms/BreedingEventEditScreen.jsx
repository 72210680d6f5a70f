import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DateField, FormCard, FormScreen, TextField } from '../../../components/ui';
import { suggestEmbryoLabel } from '../../../domain/breeding/embryoLabels';
import { createEventFormSchema, toEventFormValues } from '../../../domain/breeding/formSchema';
import { BREEDING_EVENT_LABELS } from '../../../domain/breeding/schema';
import { useToday } from '../../../hooks/useClock';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectCycleDetails, selectEmbryos } from '../../../store/breeding/selectors';
import { addBreedingEvent, updateBreedingEvent } from '../../../store/breeding/thunks';
import { selectHorseName } from '../../../store/horses/selectors';
import { FlushFields } from './FlushFields';

/** Route parameters: `{ cycleId, type, eventId? }`. With `eventId` it corrects the date and notes of that event. */
export function BreedingEventEditScreen({ navigation, route }) {
  const { cycleId, type, eventId } = route.params;
  const dispatch = useDispatch();
  const today = useToday();
  // The form keeps the cycle as it was on opening, so that it survives the cycle's deletion.
  const [{ cycle, events }] = useState(useSelector((state) => selectCycleDetails(state, cycleId)));
  const mareName = useSelector((state) => selectHorseName(state, cycle.mareId));
  const usedLabels = useSelector(selectEmbryos).map(({ label }) => label);
  const embryos =
    type === 'embryoFlushed'
      ? [{ label: suggestEmbryoLabel({ donorName: mareName, date: today, usedLabels }) }]
      : [];
  const { form, baseRecord } = useRecordForm({
    record: events.find(({ id }) => id === eventId),
    schema: useMemo(() => createEventFormSchema({ type, events, today }), [type, events, today]),
    toFormValues: toEventFormValues,
    initialFields: { date: today, embryos },
  });

  function handleSubmit(fields) {
    dispatch(
      baseRecord
        ? updateBreedingEvent({ baseRecord, fields })
        : addBreedingEvent({ cycleId, fields: { ...fields, type } }),
    );
    navigation.goBack();
  }

  return (
    <FormScreen title={BREEDING_EVENT_LABELS[type]} form={form} onSubmit={handleSubmit}>
      <FormCard title={mareName}>
        <DateField name="date" label="Date" initialValue={today} />
      </FormCard>
      {type === 'embryoFlushed' && !baseRecord && (
        <FlushFields donorName={mareName} usedLabels={usedLabels} />
      )}
      <FormCard>
        <TextField name="notes" label="Notes" multiline />
      </FormCard>
    </FormScreen>
  );
}
