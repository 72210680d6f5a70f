import { createFcmTransport } from './fcmTransport';

const PUSH = {
  token: 'abc123',
  title: 'Tom mentioned you',
  body: 'Hello',
  data: { notificationId: 'n1', stableId: 'hilltop' },
};

describe('the FCM transport', () => {
  test('sends a notification with its data on the Android channel', async () => {
    const sendMessage = jest.fn();

    await createFcmTransport(sendMessage).send(PUSH);

    expect(sendMessage).toHaveBeenCalledWith({
      token: 'abc123',
      notification: { title: 'Tom mentioned you', body: 'Hello' },
      data: { notificationId: 'n1', stableId: 'hilltop' },
      android: { priority: 'high', notification: { channelId: 'activity', tag: 'n1' } },
    });
  });

  test('reports an unregistered token', async () => {
    const sendMessage = jest.fn().mockRejectedValue({ code: 'messaging/registration-token-not-registered' });

    expect(await createFcmTransport(sendMessage).send(PUSH)).toEqual({ isTokenRejected: true });
  });
});
