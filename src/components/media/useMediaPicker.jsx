import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { getUserMessage } from '../../domain/errors';
import { formatCount } from '../../domain/text/format';
import { useToast } from '../../hooks/useToast';
import { pickMedia } from '../../store/media/thunks';
import { ActionSheet } from '../ui';

const SETTINGS_ACTION = { actionLabel: 'Settings', onAction: () => openSettings() };

function describeErrors(errors) {
  return [`${formatCount(errors.length, 'file wasn’t', 'files weren’t')} added.`, ...new Set(errors)].join(
    ' ',
  );
}

/**
 * Offers the camera and the library, and passes up to `maxCount` drafts to `onPick`.
 * The caller renders `pickerSheet`. `extraAction` is one more entry of its menu.
 */
export function useMediaPicker({ onPick, maxCount = 1, isVideoAllowed, extraAction, onPreparingChange }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPreparing, setIsPreparing] = useState(false);

  function reportPreparing(nextIsPreparing) {
    setIsPreparing(nextIsPreparing);
    onPreparingChange?.(nextIsPreparing);
  }

  async function pickFromSource(source, kinds) {
    reportPreparing(true);
    try {
      const { drafts, errors } = await dispatch(pickMedia({ source, kinds, maxCount }));
      if (drafts.length > 0) {
        onPick(drafts);
      }
      if (errors.length > 0) {
        showToast({ message: describeErrors(errors) });
      }
    } catch (error) {
      showToast({
        message: getUserMessage(error),
        ...(error.code === 'permission-denied' && SETTINGS_ACTION),
      });
    }
    reportPreparing(false);
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const actions = [
    { title: 'Take a photo', icon: 'camera-outline', onPress: () => pickFromSource('camera', ['photo']) },
    isVideoAllowed && {
      title: 'Record a video',
      icon: 'video-outline',
      onPress: () => pickFromSource('camera', ['video']),
    },
    {
      title: 'Choose from library',
      icon: 'image-multiple-outline',
      onPress: () => pickFromSource('library', isVideoAllowed ? ['photo', 'video'] : ['photo']),
    },
    extraAction,
  ];
  const pickerSheet = (
    <ActionSheet
      isVisible={isSheetOpen}
      title={isVideoAllowed ? 'Add a photo or video' : 'Add a photo'}
      actions={actions}
      onClose={() => setIsSheetOpen(false)}
    />
  );

  return { openPicker, isPreparing, pickerSheet };
}
