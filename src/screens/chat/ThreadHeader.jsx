import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { HorseThumbnail } from '../../components/horses/HorseThumbnail';
import { IconButton, NavigationBar } from '../../components/ui';
import { describeReaders, getChannelHorseId } from '../../domain/chat/channels';
import { selectChannelReaders } from '../../store/chat/selectors';
import { selectChannelName } from '../../store/chat/textSelectors';
import { selectUserId } from '../../store/session/selectors';
import { RADII, SIZES } from '../../theme/tokens';

export function ThreadHeader({ channel }) {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const name = useSelector((state) => selectChannelName(state, channel));
  const readers = useSelector((state) => selectChannelReaders(state, channel));
  const horseId = getChannelHorseId(channel);

  return (
    <NavigationBar
      title={name}
      titleVariant="horseName"
      subtitle={readers.length > 0 && describeReaders(readers, userId)}
    >
      {horseId ? (
        <IconButton
          label="Open the horse’s profile"
          onPress={() => navigation.navigate('HorseDetail', { horseId })}
        >
          <View style={styles.image}>
            <HorseThumbnail horseId={horseId} size={SIZES.touchTarget} />
          </View>
        </IconButton>
      ) : (
        <IconButton icon="account-group-outline" label="Team" onPress={() => navigation.navigate('Team')} />
      )}
    </NavigationBar>
  );
}

const styles = StyleSheet.create({ image: { overflow: 'hidden', borderRadius: RADII.full } });
