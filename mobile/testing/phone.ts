import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import {
  Alert,
  type AlertButton,
  AppState,
  type AppStateStatus,
} from 'react-native';
import { phoneLinks } from './fakes/linking';
import { phoneNetwork } from './fakes/network';
import { phoneNotifications } from './fakes/notifications';
import { phoneKeychain } from './fakes/secureStore';

export { phoneKeychain, phoneLinks, phoneNetwork, phoneNotifications };

interface OpenAlert {
  title: string;
  message?: string;
  buttons?: AlertButton[];
}

const alerts: OpenAlert[] = [];
Alert.alert = (title, message, buttons) =>
  void alerts.push({ title, message, buttons });

/** Waits for a system dialog, presses one of its buttons, and gives its words. */
export async function answerAlert(label: string) {
  await waitFor(() => expect(alerts).not.toEqual([]));
  const { title, message, buttons = [] } = alerts.shift()!;
  expect(buttons.map(button => button.text)).toContain(label);
  await act(async () =>
    buttons.find(({ text }) => text === label)!.onPress?.()
  );
  return { title, message };
}

const stateListeners = new Set<(state: AppStateStatus) => void>();
AppState.addEventListener = (type, listener) => {
  if (type === 'change') stateListeners.add(listener);
  return { remove: () => void stateListeners.delete(listener) };
};

/** Sends the app to the background, or brings it back. */
export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  [...stateListeners].forEach(listener => listener(state));
}

export async function resetPhone() {
  alerts.length = 0;
  phoneKeychain.reset();
  phoneLinks.reset();
  phoneNotifications.reset();
  phoneNetwork.reset();
  setAppState('active');
  await AsyncStorage.clear();
}
