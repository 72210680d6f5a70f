import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FormCard, FormScreen, TextField } from '../../../components/ui';
import { createHorseFormSchema, toHorseFormValues } from '../../../domain/horses/formSchema';
import { useToday } from '../../../hooks/useClock';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectHorse } from '../../../store/horses/selectors';
import { saveHorse } from '../../../store/horses/thunks';
import { BasicFields } from './BasicFields';
import { DetailFields } from './DetailFields';
import { IdentificationFields } from './IdentificationFields';

export function HorseEditScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const today = useToday();
  const record = useSelector((state) => selectHorse(state, route.params?.horseId));
  const schema = useMemo(() => createHorseFormSchema(today), [today]);
  const { form, baseRecord } = useRecordForm({
    record,
    schema,
    toFormValues: toHorseFormValues,
    initialFields: route.params?.initialFields,
  });

  function handleSubmit(fields) {
    const horseId = dispatch(saveHorse({ baseRecord, fields }));
    if (baseRecord) {
      navigation.goBack();
    } else {
      navigation.replace('HorseDetail', { horseId });
    }
  }

  return (
    <FormScreen title={baseRecord ? 'Edit horse' : 'New horse'} form={form} onSubmit={handleSubmit}>
      <BasicFields today={today} />
      <IdentificationFields horseId={baseRecord?.id} />
      <FormCard title="Pedigree">
        <TextField name="sireName" label="Sire" autoCapitalize="words" autoCorrect={false} />
        <TextField name="damName" label="Dam" autoCapitalize="words" autoCorrect={false} />
        <TextField name="damsireName" label="Damsire" autoCapitalize="words" autoCorrect={false} />
      </FormCard>
      <DetailFields />
    </FormScreen>
  );
}
