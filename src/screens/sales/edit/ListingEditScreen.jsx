import { getLocales } from 'expo-localization';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { Button, FormCard, FormScreen, Notice, SwitchField, TextField } from '../../../components/ui';
import { toKnownCurrency } from '../../../domain/sales/currencies';
import { createListingFormSchema, toListingFormValues } from '../../../domain/sales/formSchema';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { selectHorseName } from '../../../store/horses/selectors';
import { selectHorsePhotos, selectMedia } from '../../../store/media/selectors';
import { selectListing, selectListings } from '../../../store/sales/selectors';
import { saveListing } from '../../../store/sales/thunks';
import { ListingMediaField } from './ListingMediaField';
import { PriceFields } from './PriceFields';

/** A new listing starts with the horse's photos, and the currency of another listing or of the phone. */
function useInitialFields(horseId) {
  const [otherListing] = useSelector(selectListings);
  const photos = useSelector((state) => selectHorsePhotos(state, horseId));
  return {
    currency: toKnownCurrency(otherListing?.currency ?? getLocales()[0].currencyCode),
    mediaIds: photos.map(({ id }) => id),
  };
}

/** Route parameters: `{ horseId, listingId?, shouldOpenDetail? }`. With `shouldOpenDetail`, saving opens the listing. */
export function ListingEditScreen({ navigation, route }) {
  const { horseId, listingId, shouldOpenDetail } = route.params;
  const dispatch = useDispatch();
  const store = useStore();
  const horseName = useSelector((state) => selectHorseName(state, horseId));
  const record = useSelector((state) => selectListing(state, listingId));
  const [isPreparingMedia, setIsPreparingMedia] = useState(false);
  const isPublished = record?.status === 'published';
  const schema = useMemo(
    () =>
      createListingFormSchema({ isPublished, getMedia: (mediaId) => selectMedia(store.getState(), mediaId) }),
    [isPublished, store],
  );
  const { form, baseRecord } = useRecordForm({
    record,
    schema,
    toFormValues: toListingFormValues,
    initialFields: useInitialFields(horseId),
  });

  function handleSubmit(fields) {
    const savedListingId = dispatch(saveListing({ horseId, baseRecord, fields }));
    if (shouldOpenDetail) {
      navigation.replace('ListingDetail', { listingId: savedListingId });
    } else {
      navigation.goBack();
    }
  }

  function openPreview({ mediaDrafts, ...fields }) {
    navigation.navigate('ListingPreview', {
      listing: { ...record, ...fields, horseId },
      drafts: mediaDrafts,
    });
  }

  return (
    <FormScreen
      title={`Sell ${horseName}`}
      form={form}
      submitTitle={baseRecord ? 'Save' : 'Save draft'}
      isSubmitDisabled={isPreparingMedia}
      onSubmit={handleSubmit}
    >
      {isPublished && (
        <Notice tone="primary" icon="earth" message="This listing is live. Buyers see what you save." />
      )}
      <ListingMediaField horseId={horseId} onPreparingChange={setIsPreparingMedia} />
      <PriceFields />
      <FormCard>
        <TextField
          name="description"
          label="Description"
          placeholder="Temperament, training, results, and who would suit this horse"
          multiline
        />
      </FormCard>
      <FormCard title="Show to buyers">
        <SwitchField name="showPedigree" label="Pedigree" description="Three generations" />
        <SwitchField name="showHeight" label="Height" />
        <SwitchField name="showColour" label="Colour" />
        <SwitchField
          name="showRegistrations"
          label="Registration numbers"
          description="The microchip is never shown"
        />
        <TextField
          name="location"
          label="Location"
          hint="Optional. A town or county is enough."
          autoCapitalize="words"
        />
        <TextField
          name="contactPhone"
          label="Contact phone"
          hint="Optional. Adds a Call button, so include the country code."
          keyboardType="phone-pad"
        />
      </FormCard>
      <Button
        title="Preview as a buyer"
        icon="eye-outline"
        variant="tonal"
        onPress={form.handleSubmit(openPreview)}
      />
    </FormScreen>
  );
}
