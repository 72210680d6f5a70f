import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { HorsesField } from '../../../components/horses/HorsesField';
import { ChipField, DateField, DeleteButton, FormCard, FormScreen, TextField } from '../../../components/ui';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { feedItemFormSchema, toFeedItemFormValues } from '../../../domain/nutrition/formSchema';
import { FEED_SLOT_LABELS } from '../../../domain/nutrition/schema';
import { useToday } from '../../../hooks/useClock';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectHorseName, selectHorses } from '../../../store/horses/selectors';
import { selectFeedItem } from '../../../store/nutrition/selectors';
import { deleteFeedItem, saveFeedItem } from '../../../store/nutrition/thunks';
import { ProductFields } from './ProductFields';

/** Route parameters: `{ horseId?, itemId?, slot? }`. With `itemId` it edits that item of `horseId`. */
export function FeedItemEditScreen({ navigation, route }) {
  const { horseId, itemId, slot } = route.params ?? {};
  const dispatch = useDispatch();
  const today = useToday();
  const horseName = useSelector((state) => selectHorseName(state, horseId));
  const allHorses = useSelector(selectHorses);
  const horses = useMemo(
    () => allHorses.filter(({ id, status }) => status !== 'sold' || id === horseId),
    [allHorses, horseId],
  );
  const { form, baseRecord } = useRecordForm({
    record: useSelector((state) => selectFeedItem(state, itemId, horseId)),
    schema: feedItemFormSchema,
    toFormValues: toFeedItemFormValues,
    initialFields: { horseId, slot, startDate: today },
  });

  function handleSubmit(fields) {
    dispatch(saveFeedItem({ baseRecord, fields }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={baseRecord ? `${horseName}’s feed` : 'Add to the plan'}
      form={form}
      onSubmit={handleSubmit}
    >
      <FormCard>
        {!baseRecord && <HorsesField horses={horses} />}
        <ChipField name="slots" label="Feed times" options={toOptions(FEED_SLOT_LABELS)} isMultiple />
      </FormCard>
      <ProductFields />
      <FormCard>
        <DateField name="startDate" label="First day" initialValue={today} />
        <DateField name="endDate" label="Last day" placeholder="No end" initialValue={today} isOptional />
        <TextField name="instructions" label="Instructions" placeholder="Soak for 10 minutes" />
      </FormCard>
      {baseRecord && (
        <DeleteButton
          title="Remove from the plan"
          question={`Remove ${baseRecord.product}?`}
          message={`It leaves ${horseName}’s ${FEED_SLOT_LABELS[baseRecord.slot].toLowerCase()} feed. What has been given stays on record.`}
          confirmTitle="Remove"
          onDelete={() => dispatch(deleteFeedItem(baseRecord))}
        />
      )}
    </FormScreen>
  );
}
