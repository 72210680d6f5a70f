import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { formatMediaLabel } from '../../domain/media/schema';
import { createStyles, useTheme } from '../../theme/theme';
import { ActionSheet, Badge, Field, Icon, Row, Touchable } from '../ui';
import { MediaTile } from './MediaTile';
import { useMediaField } from './useMediaField';
import { useMediaPicker } from './useMediaPicker';

function AddTile({ label, isPreparing, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.cell}>
      <Touchable
        label={label}
        aria-busy={isPreparing}
        isDisabled={isPreparing}
        onPress={onPress}
        style={[styles.tile, styles.addTile]}
      >
        {isPreparing ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="camera-plus-outline" size={28} color="primary" />
        )}
      </Touchable>
    </View>
  );
}

/**
 * A grid that adds, orders and removes the media in the form field `name`.
 * `limitMessage` shows once there are `maxCount`, and the other props go to `useMediaPicker`.
 */
export function MediaField({ name, label, hint, maxCount, limitMessage, ...pickerOptions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { mediaList, drafts, mediaCount, error, addDrafts, removeMedia, moveMedia } = useMediaField(name);
  const [selectedId, setSelectedId] = useState(null);

  const mediaIds = mediaList.map(({ id }) => id);
  const remainingCount = maxCount - mediaCount;
  const cover = maxCount > 1 ? mediaList.find(({ kind }) => kind === 'photo') : undefined;
  const selectedIndex = mediaIds.indexOf(selectedId);
  const selectedMedia = mediaList[selectedIndex];

  function buildMoveAction(title, icon, index) {
    return { title, icon, onPress: () => moveMedia(selectedId, index) };
  }

  const { openPicker, isPreparing, pickerSheet } = useMediaPicker({
    ...pickerOptions,
    maxCount: remainingCount,
    onPick: addDrafts,
  });
  const actions = [
    {
      title: 'View',
      icon: 'fullscreen',
      onPress: () => navigation.navigate('MediaViewer', { mediaIds, drafts, initialIndex: selectedIndex }),
    },
    cover &&
      selectedMedia?.kind === 'photo' &&
      selectedMedia !== cover &&
      buildMoveAction('Make cover', 'star-outline', 0),
    selectedIndex > 0 && buildMoveAction('Move earlier', 'arrow-left', selectedIndex - 1),
    selectedIndex < mediaIds.length - 1 && buildMoveAction('Move later', 'arrow-right', selectedIndex + 1),
    {
      title: 'Remove',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => removeMedia(selectedId),
    },
  ];

  return (
    <Field label={label} error={error} hint={remainingCount > 0 ? hint : limitMessage}>
      <Row isWrapping style={styles.grid}>
        {mediaList.map((media, index) => (
          <View key={media.id} style={styles.cell}>
            <MediaTile
              media={media}
              label={formatMediaLabel(media, index)}
              onPress={() => setSelectedId(media.id)}
              style={styles.tile}
            >
              {media === cover && (
                <View style={styles.coverBadge}>
                  <Badge label="Cover" tone="primary" />
                </View>
              )}
            </MediaTile>
          </View>
        ))}
        {remainingCount > 0 && (
          <AddTile
            label={pickerOptions.isVideoAllowed ? 'Add a photo or video' : 'Add a photo'}
            isPreparing={isPreparing}
            onPress={openPicker}
          />
        )}
      </Row>
      {pickerSheet}
      <ActionSheet
        isVisible={Boolean(selectedMedia)}
        title={selectedMedia && formatMediaLabel(selectedMedia, selectedIndex)}
        actions={actions}
        onClose={() => setSelectedId(null)}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { margin: -spacing.xs },
  cell: { width: '25%', maxWidth: 116, padding: spacing.xs },
  tile: { width: '100%', aspectRatio: 1 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  coverBadge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
}));
