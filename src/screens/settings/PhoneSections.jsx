import { openSettings } from 'expo-linking';
import { useDispatch, useSelector } from 'react-redux';
import { CardList, Section, SegmentedControl } from '../../components/ui';
import { toOptions } from '../../domain/forms/inputSchemas';
import { formatCount } from '../../domain/text/format';
import { selectUploadCount } from '../../store/media/selectors';
import { selectQueuedCount } from '../../store/mutations/selectors';
import { selectPushPermission } from '../../store/notifications/selectors';
import { requestPushPermission } from '../../store/notifications/thunks';
import { selectAppearance, setAppearance } from '../../store/slices/preferences';
import { SettingsRow } from './SettingsRow';

const APPEARANCE_OPTIONS = toOptions({ system: 'System', light: 'Light', dark: 'Dark' });

export function PhoneSections() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const pushPermission = useSelector(selectPushPermission);
  const unsentCount = useSelector((state) => selectQueuedCount(state) + selectUploadCount(state));

  // After the first answer, only the system settings can change the permission.
  const changePushPermission = () =>
    pushPermission === 'undetermined' ? dispatch(requestPushPermission()) : openSettings();

  return (
    <>
      <Section title="This phone">
        <CardList>
          <SettingsRow
            title="Push notifications"
            subtitle={pushPermission === 'granted' ? 'On' : 'Off'}
            icon="bell-outline"
            tone="accent"
            onPress={changePushPermission}
          />
          <SettingsRow
            title="Sync"
            subtitle={
              unsentCount > 0 ? `${formatCount(unsentCount, 'change')} to send` : 'Nothing waiting to send'
            }
            icon="cloud-sync-outline"
            routeName="Sync"
          />
        </CardList>
      </Section>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => dispatch(setAppearance(value))}
        />
      </Section>
    </>
  );
}
