import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { type FlakyProxy, startFlakyProxy } from '../../../testing/flakyProxy';
import {
  type Business,
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../../../testing/scenarios';
import { defineBackgroundCheck } from '../../services/session/backgroundCheck';
import {
  launchApp,
  openTab,
  press,
  relaunchApp,
  serverForTests,
  typeInto,
} from '../../testing/app';
import {
  BackgroundTaskResult,
  wakePhone,
} from '../../testing/fakes/backgroundTask';
import {
  answerAlert,
  phoneKeychain,
  phoneLinks,
  phoneNetwork,
  phoneNotifications,
} from '../../testing/phone';

defineBackgroundCheck();
const server = serverForTests();
let business: Business;
let proxy: FlakyProxy;

beforeAll(async () => {
  business = await openBusiness(server.url);
  proxy = await startFlakyProxy(server.url);
});
afterEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
});
afterAll(() => proxy.close());

const savedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('account/'));

describe('signing in', () => {
  test('a link waits through Welcome and Onboarding, with Home beneath it', async () => {
    await launchApp(undefined, `/c/${business.company.slug}`);
    await press('Continue as Test Customer');
    await typeInto('Phone number', '+44 20 7946 0958');
    await press('Continue');
    await screen.findByText('Only US phone numbers are accepted.');
    expect(screen.getByRole('radio', { name: /I'm a customer/ })).toBeChecked();

    // Google's return to the app is a link too, and must not replace this one.
    act(() => phoneLinks.tap('com.videovoicemail.app:/oauthredirect?code=1'));
    await typeInto('Phone number', '+1 (415) 555-2671');
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(
      '(415) 555-2671'
    );
    await press('Continue');
    await screen.findByText('Roof repair');
    await press('Back');
    await screen.findByText('Find a business');

    act(() => phoneLinks.tap(`${server.url}/c/no-such-company?utm=van`));
    await screen.findByText('Company not found');
    expect([...phoneKeychain.items.values()]).toEqual([
      { value: expect.any(String), level: 'afterFirstUnlock' },
    ]);
  });

  test('a locked keychain is not a sign-out, but a reinstall is', async () => {
    await launchApp(await signIn(server.url));
    await screen.findByText('Find a business');
    phoneKeychain.isLocked = true;
    await relaunchApp();
    await screen.findByText("Can't read your sign-in");
    phoneKeychain.isLocked = false;
    await press('Try again');
    await screen.findByText('Find a business');

    await AsyncStorage.clear();
    await relaunchApp();
    await screen.findByText('Continue as Test Customer');
    expect(phoneKeychain.items.size).toBe(0);
  });
});

test('Find is readable offline after a restart, until sign-out clears it', async () => {
  const customer = await signIn(server.url);
  await launchApp(customer);
  await screen.findByText('Ridgeline Roofing');
  await waitFor(async () =>
    expect(
      JSON.stringify(await AsyncStorage.multiGet(await savedKeys()))
    ).toContain('Ridgeline')
  );

  await act(async () => phoneNetwork.setConnected(false));
  await relaunchApp();
  await screen.findByText("You're offline");
  await screen.findByText('Ridgeline Roofing');

  await openTab('Settings');
  await press('Sign out');
  await screen.findByText(/Can't reach the server/);
  expect(await savedKeys()).toEqual([]);
  await waitFor(() => expect(phoneKeychain.items.size).toBe(0));
});

test('a sign-out with no server waits in the keychain until there is one', async () => {
  const customer = await signIn(server.url);
  process.env.EXPO_PUBLIC_SERVER_URL = proxy.url;
  await launchApp(customer);
  await openTab('Settings');
  proxy.link.fault = () => ({ kind: 'block' });
  await press('Sign out');
  await screen.findByText(/Can't reach the server|Continue as Test Customer/);
  await act(async () => phoneNetwork.setConnected(false));
  await relaunchApp();
  expect((await customer.call('GET', '/me')).status).toBe(200);

  proxy.link.fault = undefined;
  await act(async () => phoneNetwork.setConnected(true));
  await waitFor(() => expect(phoneKeychain.items.size).toBe(0));
  expect((await customer.call('GET', '/me')).status).toBe(401);
});

test('Settings saves the profile and role, and deletes the account after asking', async () => {
  const customer = await signIn(server.url);
  await launchApp(customer);
  await openTab('Settings');
  await press(/Edit name and phone/);
  await typeInto('Your name', '  Neighbor ');
  await press('Save');
  await screen.findByText('Neighbor');
  await press(/I run a business/, 'radio');
  await screen.findByLabelText('Inbox');
  expect(await customer.ok('GET', '/me')).toMatchObject({
    displayName: 'Neighbor',
    role: 'holder',
  });

  await press('Delete account');
  await answerAlert('Cancel');
  expect((await customer.call('GET', '/me')).status).toBe(200);
  await press('Delete account');
  await answerAlert('Delete account');
  await screen.findByText('Your account has been deleted.');
  expect((await customer.call('GET', '/me')).status).toBe(401);
  expect(await savedKeys()).toEqual([]);
});

test(`a reply is announced on ${Platform.OS} once allowed, and a tap opens its thread`, async () => {
  const customer = await signIn(server.url);
  const thread = await startThread(customer, business);
  phoneNotifications.willAllow = false;
  await launchApp(customer);
  await openTab('Settings');
  await press(/Notify me/, 'switch');
  await screen.findByText(/Notifications aren't allowed/);
  await sendText(business.holder, thread.id, 'On our way');
  await screen.findByLabelText('Conversations, 1 unread');
  expect(phoneNotifications.shown).toEqual([]);

  phoneNotifications.willAllow = true;
  await press(/Notify me/, 'switch');
  await press('Send a test notification');
  await sendText(business.holder, thread.id, 'Tuesday at nine');
  await waitFor(() =>
    expect(phoneNotifications.shown).toMatchObject([
      { body: 'This is a test notification.' },
      { title: 'Ridgeline Roofing', body: 'Sent you a message' },
    ])
  );
  act(() => phoneNotifications.tap(phoneNotifications.shown[1]!));
  await screen.findByText('Tuesday at nine');
  await waitFor(() => expect(phoneNotifications.shown).toHaveLength(1));
});

test('a closed app announces each new message once when the system wakes it', async () => {
  const customer = await signIn(server.url);
  const known = await startThread(customer, business);
  const thread = await startThread(customer, business);
  await sendText(business.holder, known.id, 'Unread when the app opened');
  phoneNotifications.granted = true;
  await launchApp(customer);
  await waitFor(async () =>
    expect(String(await savedKeys())).toContain('announced')
  );
  screen.unmount();

  await sendText(business.holder, thread.id, 'Tuesday at nine');
  expect(await wakePhone()).toEqual([BackgroundTaskResult.Success]);
  await wakePhone();
  expect(phoneNotifications).toMatchObject({
    alerts: 1,
    shown: [{ title: 'Ridgeline Roofing', data: { threadId: thread.id } }],
  });

  await sendText(business.holder, thread.id, 'Or ten');
  await wakePhone();
  expect(phoneNotifications).toMatchObject({ alerts: 2, shown: [{}] });
  await customer.ok('PATCH', `/threads/${thread.id}`, { read: true });
  await wakePhone();
  expect(phoneNotifications.shown).toEqual([]);

  await launchApp();
  await openTab('Settings');
  await press('Sign out');
  await screen.findByText('Continue as Test Customer');
  expect(await wakePhone()).toEqual([]);
});
