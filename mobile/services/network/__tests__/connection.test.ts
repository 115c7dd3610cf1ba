import { waitFor } from '@testing-library/react-native';
import { isOnline } from '..';
import { phoneNetwork } from '../../../testing/phone';

test('a network that is announced before it can be used is still noticed', async () => {
  phoneNetwork.setConnected(false);
  await waitFor(() => expect(isOnline()).toBe(false));

  await phoneNetwork.connectLate();
  await waitFor(() => expect(isOnline()).toBe(true));
});
