import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { fillField, openMemoryApp, openTab, pressControl, waitForTextToDisappear } from '../support/app';
import { buildMessageSeries } from '../support/chat';
import { buildChannel, buildHorse, buildMessage } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { waitUntil } from '../support/waitUntil';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

let stable;

beforeEach(() => {
  stable = createMemoryStable({ horses: [buildHorse(), buildHorse({ id: 'casimir', name: 'Casimir' })] });
});

const addMessage = (fields) => stable.addRecord('messages', buildMessage({ authorId: 'tom', ...fields }));
const waitForStoredMessage = () => waitUntil(() => stable.listRecords('messages')[0]);
const listButtonLabels = (name) =>
  screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);

async function openStableChannel(options) {
  const device = await openMemoryApp(stable, options);
  await openTab('Chat');
  await pressControl(/^Hilltop/);
  return device;
}

async function openBellaThread(options) {
  await openMemoryApp(stable, options);
  await openTab('Chat');
  await pressControl('Open a horse’s thread');
  await pressControl('Bella', 'radio');
  await screen.findByLabelText('Message');
}

async function sendText(text) {
  await fillField('Message', text);
  await pressControl('Send');
}

describe('the Chat tab', () => {
  test('lists the stable channel and then the threads by latest message', async () => {
    stable.addRecord('channels', buildChannel({ id: 'horse:bella', horseId: 'bella', lastMessageAt: 1 }));
    stable.addRecord(
      'channels',
      buildChannel({ id: 'horse:casimir', horseId: 'casimir', authorId: 'tom', lastMessageAt: 2 }),
    );
    await openMemoryApp(stable);

    await openTab('Chat');

    await screen.findByText('Bella');
    expect(listButtonLabels(/^(Hilltop|Bella|Casimir)/)).toEqual(['Hilltop', 'Casimir, unread', 'Bella']);
  });

  test('loses its badge once the thread is read', async () => {
    addMessage();
    stable.addRecord('channels', buildChannel({ authorId: 'tom' }));
    await openMemoryApp(stable);
    await openTab('Chat, 1 unread');

    await pressControl('Hilltop, unread');
    await screen.findByText('Hay arrives at ten.');
    await pressControl('Back');

    expect(await screen.findByLabelText('Chat')).toBeOnTheScreen();
  });
});

describe('a thread', () => {
  test('says who can read it', async () => {
    await openBellaThread();

    expect(screen.getByText('Team and Dr Okafor')).toBeOnTheScreen();
  });

  test('shows a message as it arrives', async () => {
    await openStableChannel();
    await screen.findByText(/^Say hello/);

    addMessage();

    expect(await screen.findByText('Hay arrives at ten.')).toBeOnTheScreen();
  });

  test('marks where the unread messages begin', async () => {
    addMessage({ createdAt: Date.now() });

    await openStableChannel();

    expect(await screen.findByText('New messages')).toBeOnTheScreen();
  });

  test('shows a mention with the current name of that person', async () => {
    addMessage({ text: 'Thanks <@tove>' });
    stable.updateRecord('members', 'tove', { displayName: 'Tove Berg' });

    await openStableChannel();

    expect(await screen.findByText('Thanks @Tove Berg')).toBeOnTheScreen();
  });

  test('opens a link', async () => {
    addMessage({ text: 'Times: https://club.example/times' });
    await openStableChannel();

    fireEvent.press(await screen.findByText('https://club.example/times'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://club.example/times');
  });

  test('loads the earlier page at the end of the list', async () => {
    buildMessageSeries(60).forEach(addMessage);
    await openStableChannel();
    const list = await screen.findByLabelText('Messages');

    await act(() => fireEvent(list, 'endReached'));

    expect(screen.getByLabelText('Messages').props.data).toHaveLength(60);
  });

  test('counts new messages on the button back to the newest', async () => {
    addMessage({ authorId: 'anna', createdAt: 1 });
    await openStableChannel();
    const size = { width: 390, height: 800 };
    const nativeEvent = { contentOffset: { y: 500 }, contentSize: size, layoutMeasurement: size };
    fireEvent.scroll(await screen.findByLabelText('Messages'), { nativeEvent });

    addMessage();

    await waitFor(() => expect(screen.getByLabelText('Go to the newest message')).toHaveTextContent(/1$/));
  });

  test('closes when its horse is unshared', async () => {
    await openBellaThread({ userId: 'okafor' });

    stable.updateRecord('members', 'okafor', { sharedHorseIds: [] });

    expect(await screen.findByText('This thread is no longer here')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  test('suggests only the other people who can read the channel', async () => {
    await openStableChannel();

    await fillField('Message', '@');

    expect(listButtonLabels(/^Mention/)).toEqual(['Mention Tom Mercer', 'Mention Tove Strand']);
  });

  test('stores a mention as a user id', async () => {
    await openBellaThread();
    await fillField('Message', 'Over to you @ok');
    await pressControl('Mention Dr Okafor');

    await pressControl('Send');

    expect(await waitForStoredMessage()).toMatchObject({
      channel: 'horse:bella',
      text: 'Over to you <@okafor>',
      mentionedUserIds: ['okafor'],
    });
  });

  test('keeps a draft when the thread is closed', async () => {
    await openStableChannel();
    await fillField('Message', 'Half-written');

    await pressControl('Back');
    await pressControl('Draft: Half-written');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half-written');
  });

  test('disables Send offline and says why', async () => {
    const device = await openStableChannel();
    await fillField('Message', 'Hello');

    await device.setOnline(false);

    await screen.findByText('You’re offline. Sending needs a connection.');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('disables Send past the length limit and names it', async () => {
    await openStableChannel();

    await fillField('Message', 'a'.repeat(4001));

    expect(screen.getByText(/^A message can have up to 4,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the text of a failed message for Retry', async () => {
    const device = await openStableChannel();
    jest
      .spyOn(device.services.database, 'runTransaction')
      .mockRejectedValueOnce(new Error('Transaction aborted'));
    await sendText('Hay is here');

    await pressControl('Retry');

    expect(await waitForStoredMessage()).toMatchObject({ text: 'Hay is here' });
  });

  test('sends and uploads a photo', async () => {
    await openStableChannel();
    await pressControl('Add a photo');
    await pressControl('Choose from library');

    await pressControl('Send');

    const { mediaId } = await waitForStoredMessage();
    await waitUntil(() => stable.getRecord('media', mediaId).uploadState === 'uploaded');
    expect(await screen.findByLabelText(/^Photo from Anna Keller/)).toBeOnTheScreen();
  });
});

describe('a long press on a message by tom', () => {
  async function openMenu(userId) {
    addMessage({ text: 'Ask <@tove>' });
    await openStableChannel({ userId });
    fireEvent(await screen.findByText('Ask @Tove Strand'), 'longPress');
    await screen.findByText('Copy text');
  }

  test('copies its text', async () => {
    await openMenu('tove');

    await pressControl('Copy text');

    await screen.findByText('Message copied');
    expect(setStringAsync).toHaveBeenCalledWith('Ask @Tove Strand');
  });

  test('lets tom delete it', async () => {
    await openMenu('tom');

    await pressControl('Delete message');
    await pressControl('Delete');

    await waitForTextToDisappear('Ask @Tove Strand');
    expect(stable.listRecords('messages')).toEqual([]);
  });

  test.each([
    ['anna', ['Delete message']],
    ['tove', []],
  ])('offers %s %j', async (userId, expectedLabels) => {
    await openMenu(userId);

    expect(listButtonLabels(/^Delete/)).toEqual(expectedLabels);
  });
});
