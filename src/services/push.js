import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ANDROID_CHANNEL_ID } from '../domain/notifications/notifications';

function toPermission({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function getTarget(notification) {
  return notification.request.content.data ?? {};
}

/** Android shows neither the permission prompt nor a notification until its channel exists. */
async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Mentions, tasks, alerts and enquiries',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Returns the push adapter. A permission is "granted", "denied" or "undetermined". */
export function createPush() {
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    /** Calls `onToken({ token, platform })` with the FCM or APNs token, now and whenever it changes. */
    subscribeToToken(onToken, onError) {
      // Requesting the token also emits it to the listener.
      const subscription = Notifications.addPushTokenListener(({ data, type }) =>
        onToken({ token: data, platform: type }),
      );
      createAndroidChannel().then(Notifications.getDevicePushTokenAsync).catch(onError);
      return () => subscription.remove();
    },

    /**
     * `shouldAlert(target)` decides whether a push shows while the app is in the foreground.
     * `onTap(target)` also receives the tap that launched the app.
     */
    subscribeToPushes({ shouldAlert, onTap }) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        onTap(getTarget(response.notification));
      }

      Notifications.setNotificationHandler({
        async handleNotification(notification) {
          const isShown = shouldAlert(getTarget(notification));
          return {
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          };
        },
      });
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => {
        subscription.remove();
        Notifications.setNotificationHandler(null);
      };
    },

    /** Removes the delivered notifications and invalidates this phone's token. */
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
