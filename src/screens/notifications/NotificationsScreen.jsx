import { useDispatch, useSelector } from 'react-redux';
import { PushPrompt } from '../../components/notifications/PushPrompt';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  EmptyState,
  GroupedList,
  NavigationBar,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../components/ui';
import {
  selectAreNotificationsLoaded,
  selectNotifications,
  selectUnreadNotifications,
} from '../../store/notifications/selectors';
import { markNotificationsRead } from '../../store/slices/inbox';
import { NotificationRow } from './NotificationRow';

const renderItem = (notification) => <NotificationRow notification={notification} />;

function NotificationsEmptyState() {
  return useSelector(selectAreNotificationsLoaded) ? (
    <EmptyState
      isInline
      title="You’re all caught up"
      message="Mentions, new tasks and alerts on horses show here."
    />
  ) : (
    <SkeletonList imageSize={38} />
  );
}

export function NotificationsScreen() {
  const dispatch = useDispatch();
  const notifications = useSelector(selectNotifications);
  const unreadNotifications = useSelector(selectUnreadNotifications);
  const sections = [
    { title: 'New', items: unreadNotifications, renderItem },
    { title: 'Earlier', items: notifications.filter(({ read }) => read), renderItem },
  ];

  return (
    <Screen>
      <NavigationBar>
        {unreadNotifications.length > 0 && (
          <Button
            title="Mark all read"
            variant="plain"
            isCompact
            onPress={() => dispatch(markNotificationsRead(unreadNotifications.map(({ id }) => id)))}
          />
        )}
      </NavigationBar>
      <ScreenHeader title="Notifications" />
      <SyncBanner />
      <GroupedList
        sections={sections}
        ListHeaderComponent={PushPrompt}
        ListEmptyComponent={NotificationsEmptyState}
      />
    </Screen>
  );
}
