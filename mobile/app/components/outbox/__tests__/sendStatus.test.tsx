import { screen, waitFor } from '@testing-library/react-native';
import { threadPath } from '@voicemail/contract';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../../../../../testing/scenarios';
import {
  launchApp,
  press,
  relaunchApp,
  serverForTests,
  typeInto,
} from '../../../../testing/app';
import { answerAlert, phoneNetwork } from '../../../../testing/phone';

const server = serverForTests();

test('a text waits offline through a restart, is refused in its place, and is discarded', async () => {
  const business = await openBusiness(server.url, {
    plan: 'single',
    categories: [],
  });
  const thread = await startThread(await signIn(server.url), business);
  const path = threadPath(thread.id);
  await launchApp(business.holder, path);
  await typeInto('Message', 'We can come Tuesday');
  phoneNetwork.setConnected(false);
  await screen.findAllByText("You're offline");
  await press('Send message');
  await screen.findByText('Will send when online');

  await relaunchApp(path);
  for (const text of ['One', 'Two', 'Three']) {
    await sendText(business.holder, thread.id, text);
  }
  phoneNetwork.setConnected(true);
  await screen.findByText('Not sent');
  expect(screen.getByTestId('send-status')).toHaveTextContent(/0 replies left/);
  expect(screen.getByText('We can come Tuesday')).toBeOnTheScreen();
  expect(screen.getByText("1 item couldn't be sent")).toBeOnTheScreen();

  await press('Discard');
  await answerAlert('Discard message');
  await waitFor(() =>
    expect(screen.queryByText('We can come Tuesday')).toBeNull()
  );
  expect(screen.queryByTestId('send-status')).toBeNull();
});
