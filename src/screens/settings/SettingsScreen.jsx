import Constants from 'expo-constants';
import { useSelector } from 'react-redux';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { InvitationNotice } from '../../components/team/InvitationNotice';
import {
  Avatar,
  CardList,
  NavigationBar,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Section,
  Text,
} from '../../components/ui';
import { joinDetails } from '../../domain/text/format';
import { selectStable, selectUser } from '../../store/session/selectors';
import { OpenStableSection } from './OpenStableSection';
import { PhoneSections } from './PhoneSections';
import { SettingsRow } from './SettingsRow';
import { StablesSection } from './StablesSection';

/** It also opens for a user without a stable, who can still edit or delete their account. */
export function SettingsScreen() {
  const user = useSelector(selectUser);
  const stable = useSelector(selectStable);
  return (
    <Screen>
      <NavigationBar />
      <ScreenHeader title="Settings" />
      <SyncBanner />
      <ScreenScrollView>
        <InvitationNotice />
        <CardList>
          <SettingsRow
            title={user.displayName}
            subtitle={user.email}
            subtitleLineCount={1}
            label="Edit profile"
            titleVariant="horseName"
            leading={<Avatar name={user.displayName} size={56} />}
            routeName="ProfileEdit"
          />
        </CardList>
        {stable && <StablesSection openStableId={stable.id} />}
        {stable && <OpenStableSection stable={stable} />}
        <PhoneSections />
        <Section title="Account">
          <CardList>
            <SettingsRow
              title="Delete account"
              icon="account-remove-outline"
              tone="danger"
              routeName="DeleteAccount"
            />
          </CardList>
        </Section>
        <SignOutButton />
        <Text variant="caption" color="textMuted" align="center">
          {joinDetails(['Forelock', Constants.expoConfig?.version])}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
