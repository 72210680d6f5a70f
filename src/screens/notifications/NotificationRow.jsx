import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { InboxRow } from '../../components/notifications/InboxRow';
import { IconTile } from '../../components/ui';
import { getNotificationTarget } from '../../domain/notifications/notifications';
import { joinDetails } from '../../domain/text/format';
import { openNotification } from '../../store/notifications/thunks';
import { selectOtherStableName } from '../../store/stables/selectors';

const TILE_BY_TYPE = {
  mention: { icon: 'at', tone: 'primary' },
  task: { icon: 'checkbox-marked-circle-outline', tone: 'info' },
  alert: { icon: 'alert-outline', tone: 'danger' },
  enquiry: { icon: 'tag-outline', tone: 'accent' },
};

export const NotificationRow = memo(function NotificationRow({ notification }) {
  const { stableId, type, title, body, read, createdAt } = notification;
  const dispatch = useDispatch();
  const otherStableName = useSelector((state) => selectOtherStableName(state, stableId));
  return (
    <InboxRow
      title={title}
      subtitle={joinDetails([otherStableName, body])}
      leading={<IconTile {...TILE_BY_TYPE[type]} />}
      receivedAt={createdAt}
      isUnread={!read}
      onPress={() => dispatch(openNotification(getNotificationTarget(notification)))}
    />
  );
});
