import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { MediaField } from '../../../components/media/MediaField';
import { MediaImage } from '../../../components/media/MediaImage';
import { OptionSheet } from '../../../components/ui';
import { MAX_LISTING_MEDIA_COUNT, MEDIA_LIMIT_MESSAGE } from '../../../domain/sales/formSchema';
import { selectHorsePhotos } from '../../../store/media/selectors';
import { RADII } from '../../../theme/tokens';

/** The photos and videos of a listing, which can also show photos from the profile of `horseId`. */
export function ListingMediaField({ horseId, onPreparingChange }) {
  const { field } = useController({ name: 'mediaIds' });
  const profilePhotos = useSelector((state) => selectHorsePhotos(state, horseId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const profileAction = {
    title: 'Choose from the profile',
    icon: 'horse-variant',
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      <MediaField
        name="mediaIds"
        hint="The first photo is the cover. Videos can be up to 5 minutes and 500 MB."
        maxCount={MAX_LISTING_MEDIA_COUNT}
        limitMessage={MEDIA_LIMIT_MESSAGE}
        isVideoAllowed
        extraAction={profilePhotos.length > 0 && profileAction}
        onPreparingChange={onPreparingChange}
      />
      <OptionSheet
        isVisible={isSheetOpen}
        title="Photos on the profile"
        options={profilePhotos.map((photo, index) => ({
          value: photo.id,
          label: `Profile photo ${index + 1}`,
          leading: <MediaImage media={photo} style={styles.thumbnail} />,
        }))}
        isMultiple
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 96, height: 72, borderRadius: RADII.control } });
