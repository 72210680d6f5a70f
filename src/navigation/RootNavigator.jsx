import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { AccessNoticeDialog } from '../components/sync/AccessNoticeDialog';
import { filterAllowed } from '../domain/team/roles';
import { selectMembership, selectSessionStatus } from '../store/session/selectors';
import { useTheme } from '../theme/theme';
import { PendingRoutes } from './PendingRoutes';
import { ROUTES_BY_SESSION_STATUS } from './routes';
import { useInvitationRefresh } from './useInvitationRefresh';
import { usePushHandlers } from './usePushHandlers';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...colors, card: colors.surface, notification: colors.danger },
    }),
    [colors, colorScheme],
  );
}

/** iOS cannot present a dialog from the root while a modal screen is open, so each screen has its own. */
function renderScreenLayout({ children }) {
  return (
    <>
      {children}
      <AccessNoticeDialog />
    </>
  );
}

export function RootNavigator() {
  usePushHandlers();
  useInvitationRefresh();
  const sessionStatus = useSelector(selectSessionStatus);
  const membership = useSelector(selectMembership);
  const routes = filterAllowed(ROUTES_BY_SESSION_STATUS[sessionStatus], membership);

  // The key discards the screens of the previous status or stable.
  return (
    <NavigationContainer key={`${sessionStatus}/${membership?.stableId}`} theme={useNavigationTheme()}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        layout={(layoutProps) => <PendingRoutes {...layoutProps} />}
      >
        {routes.map(({ name, component, isModal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isModal ? { presentation: 'fullScreenModal' } : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
