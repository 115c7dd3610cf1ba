import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { accountKeyOf, accountStorageKey } from '../../storage/accountStorage';
import { launchApp, openTab, press } from '../../../testing/app';
import { phoneNetwork } from '../../../testing/phone';
// What the first release's app saved, after a visit to each of its screens.
import saved from '../../../testing/queryCache1.json';

process.env.EXPO_PUBLIC_SERVER_URL = 'http://localhost:1';

async function launchOffline(role: 'holder' | 'caller') {
  const { user, cache } = saved[role];
  await AsyncStorage.setItem(
    accountStorageKey(accountKeyOf(user.id), 'queries'),
    JSON.stringify({ ...cache, timestamp: Date.now() })
  );
  phoneNetwork.setConnected(false);
  await launchApp({ token: 'unused', user } as any);
}

async function expectShown(words: string | RegExp) {
  await screen.findAllByText(words);
  expect(screen.queryByText(/undefined|NaN/)).toBeNull();
}

test('offline after an upgrade, a business’s screens show what was saved', async () => {
  await launchOffline('holder');
  await press(/^Test Customer, Roof repair, Open, You: We can come/);
  await expectShown('It drips');
  await press('Back');
  await openTab('Greetings');
  await expectShown('Add greeting');
  await openTab('Settings');
  await expectShown('Sign out');
  await openTab('Company');
  await screen.findByDisplayValue('Ridgeline Roofing');
  await press(/Tree Box/);
  await expectShown(/^Renews/);
});

test('and so do a customer’s', async () => {
  await launchOffline('caller');
  await expectShown('Austin, TX');
  await openTab('Conversations');
  await press(/^Ridgeline Roofing, .*We can come Tuesday/);
  await expectShown('It drips');
  await press('Business page');
  await expectShown('Your conversations');
});
