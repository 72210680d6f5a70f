import { ChatThreadScreen } from '../../screens/chat/ChatThreadScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';

export const CHAT_ROUTES = [
  { name: 'ChatThread', component: ChatThreadScreen },
  { name: 'Notifications', component: NotificationsScreen },
];
