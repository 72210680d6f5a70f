/**
 * A phone's push service. `answer` is the user's reply to the permission prompt, and `launchTarget` is the
 * data of a tapped push that launches the app. `deliverPush` returns whether the push raised an alert.
 */
export function createFakePush({ permission = 'undetermined', answer = 'granted', launchTarget } = {}) {
  const token = `fake-token-${Math.random().toString(36).slice(2)}`;
  let handlers = null;

  const push = {
    permission,
    isRegistered: false,

    getPermission: async () => push.permission,

    async requestPermission() {
      push.permission = answer;
      return answer;
    },

    subscribeToToken(onToken) {
      push.isRegistered = true;
      onToken({ token, platform: 'ios' });
      return () => {};
    },

    subscribeToPushes(nextHandlers) {
      handlers = nextHandlers;
      if (launchTarget) {
        handlers.onTap(launchTarget);
      }
      return () => {};
    },

    async unregister() {
      push.isRegistered = false;
    },

    deliverPush: (target) => handlers.shouldAlert(target),
    tapPush: (target) => handlers.onTap(target),
  };
  return push;
}
