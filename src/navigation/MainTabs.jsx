import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { filterAllowed, isStaff } from '../domain/team/roles';
import { useIsTablet } from '../hooks/useIsTablet';
import { ChatListScreen } from '../screens/chat/ChatListScreen';
import { HorsesScreen } from '../screens/horses/list/HorsesScreen';
import { NutritionBoardScreen } from '../screens/nutrition/NutritionBoardScreen';
import { TaskBoardScreen } from '../screens/tasks/TaskBoardScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { selectUnreadChannelCount } from '../store/chat/selectors';
import { selectIsNewStable, selectMembership } from '../store/session/selectors';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

// A tab without an `icon` shows the logo.
const TABS = [
  { name: 'Today', component: TodayScreen, icon: 'home-variant' },
  { name: 'Horses', component: HorsesScreen },
  { name: 'Tasks', component: TaskBoardScreen, icon: 'checkbox-marked-circle-outline' },
  { name: 'Feed', component: NutritionBoardScreen, icon: 'barley', isAllowed: isStaff },
  {
    name: 'Chat',
    component: ChatListScreen,
    icon: 'chat-outline',
    selectBadgeCount: selectUnreadChannelCount,
  },
];

export function MainTabs() {
  const isTablet = useIsTablet();
  const membership = useSelector(selectMembership);
  const isNewStable = useSelector(selectIsNewStable);
  const tabs = filterAllowed(TABS, membership);

  return (
    <Tabs.Navigator
      initialRouteName={isNewStable ? 'Horses' : 'Today'}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={tabs} isRail={isTablet} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
