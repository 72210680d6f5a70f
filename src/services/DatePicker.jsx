import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { Platform } from 'react-native';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };

/**
 * The platform's picker: inline on iOS, a dialog on Android. `value` is "YYYY-MM-DD" in `mode` "date" and
 * "HH:mm" in `mode` "time". Neither has a zone, so the picker runs in UTC whatever the phone's zone is.
 */
export function DatePicker({ mode, value, onChange, onClose, accentColor, colorScheme }) {
  const isDateMode = mode === 'date';

  // A new callback would reset the date that is selected in the open Android dialog.
  const handleValueChange = useCallback(
    (_event, date) => {
      if (Platform.OS === 'android') {
        onClose();
      }
      onChange(isDateMode ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
    },
    [isDateMode, onChange, onClose],
  );

  return (
    <DateTimePicker
      mode={mode}
      value={new Date(isDateMode ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      timeZoneName="UTC"
      display={Platform.OS === 'ios' ? IOS_DISPLAY_BY_MODE[mode] : 'default'}
      is24Hour
      accentColor={accentColor}
      themeVariant={colorScheme}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
