import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MediaField } from '../../../components/media/MediaField';
import { FormScreen } from '../../../components/ui';
import {
  createHorseFormSchema,
  PHOTO_LIMIT_MESSAGE,
  toHorseFormValues,
} from '../../../domain/horses/formSchema';
import { MAX_PHOTO_COUNT } from '../../../domain/horses/schema';
import { copyAncestorNames } from '../../../domain/pedigree/edits';
import { useToday } from '../../../hooks/useClock';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectActiveCycle } from '../../../store/breeding/selectors';
import { selectHorse } from '../../../store/horses/selectors';
import { saveHorse } from '../../../store/horses/thunks';
import { selectHorseLookup } from '../../../store/pedigree/selectors';
import { selectTackItems } from '../../../store/tack/selectors';
import { BasicFields } from './BasicFields';
import { DetailFields } from './DetailFields';
import { IdentificationFields } from './IdentificationFields';
import { PedigreeFields } from './PedigreeFields';
import { TackListFields } from './TackListFields';

/** Route parameters: `{ horseId?, initialFields? }`. */
export function HorseEditScreen({ navigation, route }) {
  const { horseId, initialFields } = route.params ?? {};
  const dispatch = useDispatch();
  const today = useToday();
  const record = useSelector((state) => selectHorse(state, horseId));
  const getHorse = useSelector(selectHorseLookup);
  const hasActiveCycle = useSelector((state) => Boolean(selectActiveCycle(state, horseId)));
  const [baseTackItems] = useState(useSelector((state) => selectTackItems(state, horseId)));
  const [isPreparingMedia, setIsPreparingMedia] = useState(false);
  const schema = useMemo(() => createHorseFormSchema(today, { hasActiveCycle }), [today, hasActiveCycle]);
  const { form, baseRecord } = useRecordForm({
    record,
    schema,
    toFormValues: (horse) =>
      toHorseFormValues({ ...horse, ...copyAncestorNames(horse, getHorse) }, baseTackItems),
    initialFields,
  });

  function handleSubmit(fields) {
    const savedHorseId = dispatch(saveHorse({ baseRecord, baseTackItems, fields }));
    if (baseRecord) {
      navigation.goBack();
    } else {
      navigation.replace('HorseDetail', { horseId: savedHorseId });
    }
  }

  return (
    <FormScreen
      title={baseRecord ? 'Edit horse' : 'New horse'}
      form={form}
      isSubmitDisabled={isPreparingMedia}
      onSubmit={handleSubmit}
    >
      <MediaField
        name="photoIds"
        maxCount={MAX_PHOTO_COUNT}
        limitMessage={PHOTO_LIMIT_MESSAGE}
        onPreparingChange={setIsPreparingMedia}
      />
      <BasicFields today={today} />
      <IdentificationFields horseId={horseId} />
      <PedigreeFields horseId={horseId} />
      <DetailFields />
      <TackListFields horseId={horseId} />
    </FormScreen>
  );
}
