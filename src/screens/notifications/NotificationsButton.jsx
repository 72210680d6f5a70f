import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/ui';
import { selectUnreadNotificationCount } from '../../store/notifications/selectors';

export function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadNotificationCount);
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
