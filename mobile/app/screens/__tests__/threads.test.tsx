import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { threadPath } from '@voicemail/contract';
import {
  type Account,
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../../../../testing/scenarios';
import {
  launchApp,
  openTab,
  press,
  relaunchApp,
  serverForTests,
  typeInto,
} from '../../../testing/app';
import { fakeAv } from '../../../testing/fakes/av';
import {
  phoneLinks,
  phoneNetwork,
  phoneNotifications,
  setAppState,
} from '../../../testing/phone';

const server = serverForTests();

async function singleBoxThread() {
  const business = await openBusiness(server.url, { plan: 'single' });
  const caller = await signIn(server.url, undefined, {
    displayName: 'Test Customer',
  });
  const thread = await startThread(caller, business, { text: 'It drips' });
  return { holder: business.holder, caller, thread };
}

async function savedText() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value).join();
}

const isUnread = async (account: Account, threadId: string) =>
  (await account.ok('GET', `/threads/${threadId}`)).unread;

test('a holder opens a thread from the Inbox, plays it, calls, texts and replies', async () => {
  const { holder, caller, thread } = await singleBoxThread();
  await launchApp(holder);
  await press(/^Test Customer, Unread, Open, Video: It drips/);
  await press('Play video from Test Customer');
  await waitFor(() =>
    expect([...fakeAv.players].map(one => one.isAudible)).toEqual([true])
  );

  await press('Call (415) 555-0132');
  await press('Text customer');
  await waitFor(() => expect(phoneLinks.opened).toHaveLength(2));
  const [call, text] = phoneLinks.opened.map(decodeURIComponent);
  expect(call).toBe('tel:+14155550132');
  expect(text).toMatch(/^sms:\+14155550132[?&]+body=/);
  expect(text).toContain(`${server.url}${threadPath(thread.id)}`);

  await typeInto('Message', 'Tuesday at 9?');
  await press('Send message');
  await screen.findByText(/· Delivered$/);
  expect(screen.getByText('2 replies left')).toBeTruthy();
  const { items } = await caller.ok('GET', `/threads/${thread.id}/messages`);
  expect(items.at(-1).text).toBe('Tuesday at 9?');
});

test('a customer dials the business’s extension, and opens a message’s links', async () => {
  const { holder, caller, thread } = await singleBoxThread();
  await holder.ok('PUT', '/me/company', {
    contactPhone: '512-555-0147 ext 204',
    channels: { call: true },
  });
  await sendText(holder, thread.id, 'Book at example.com/book');
  await launchApp(caller, threadPath(thread.id));
  await press('Call (512) 555-0147 ext. 204');
  await press('example.com/book', 'link');
  await waitFor(() =>
    expect(phoneLinks.opened).toEqual([
      'tel:+15125550147,204',
      'https://example.com/book',
    ])
  );
});

test('reading a thread clears its notification, here or on another device', async () => {
  const { holder, caller, thread } = await singleBoxThread();
  await launchApp(holder);
  await openTab('Settings');
  await press(/Notify me/, 'switch');
  await screen.findByText('Send a test notification');
  await openTab('Inbox');
  const readElsewhere = () =>
    holder.ok('PATCH', `/threads/${thread.id}`, { read: true });
  for (const read of [readElsewhere, () => press(/^Test Customer, Unread/)]) {
    await sendText(caller, thread.id, 'It is worse now');
    await waitFor(() => expect(phoneNotifications.shown).toHaveLength(1));
    await read();
    await waitFor(() => expect(phoneNotifications.shown).toEqual([]));
  }
});

test('what arrives in the background is read only once the app is in front', async () => {
  const { holder, caller, thread } = await singleBoxThread();
  await launchApp(holder, threadPath(thread.id));
  await waitFor(async () =>
    expect(await isUnread(holder, thread.id)).toBe(false)
  );

  act(() => setAppState('background'));
  await sendText(caller, thread.id, 'It is worse now');
  await screen.findByText('It is worse now');
  // One more round trip, by whose end a read marker would have arrived.
  await holder.ok('PATCH', `/threads/${thread.id}`, { status: 'closed' });
  await screen.findByText('This conversation is closed.');
  expect(await isUnread(holder, thread.id)).toBe(true);

  act(() => setAppState('active'));
  await waitFor(async () =>
    expect(await isUnread(holder, thread.id)).toBe(false)
  );
});

test('a draft and the thread outlast a restart with no network, for their account alone', async () => {
  const { holder, caller, thread } = await singleBoxThread();
  const path = threadPath(thread.id);
  await launchApp(caller, path);
  await screen.findByText('It drips');
  await typeInto('Message', 'Half a thought');
  await waitFor(async () =>
    expect(await savedText()).toContain('"completeThrough"')
  );

  act(() => phoneNetwork.setConnected(false));
  await relaunchApp(path);
  await screen.findByDisplayValue('Half a thought');
  await screen.findByText('It drips');

  screen.unmount();
  phoneNetwork.setConnected(true);
  await launchApp(holder, path);
  await screen.findByText('3 replies left');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
