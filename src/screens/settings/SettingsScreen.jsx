import { useSelector } from 'react-redux';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import {
  Avatar,
  CardList,
  IconTile,
  ListRow,
  NavigationBar,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/ui';
import { selectUser } from '../../store/session/selectors';

export function SettingsScreen({ navigation }) {
  const user = useSelector(selectUser);
  return (
    <Screen>
      <NavigationBar />
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <CardList>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<Avatar name={user.displayName} />}
          />
          <ListRow
            title="Sync"
            label="Sync"
            leading={<IconTile icon="cloud-sync-outline" />}
            onPress={() => navigation.navigate('Sync')}
          />
        </CardList>
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}
