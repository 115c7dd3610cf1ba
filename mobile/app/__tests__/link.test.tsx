import { act, screen } from '@testing-library/react-native';
import { openBusiness, signIn } from '../../../testing/scenarios';
import { launchApp, press, serverForTests, typeInto } from '../../testing/app';
import { phoneLinks } from '../../testing/phone';

const server = serverForTests();

test('Welcome and Onboarding name the business, also after a change of account', async () => {
  await openBusiness(server.url);
  await launchApp(undefined, '/c/nobody');
  await screen.findByText('Company not found');

  act(() => phoneLinks.tap(`${server.url}/c/Ridgeline-Roofing.?utm=van`));
  await screen.findByRole('heading', { name: 'Ridgeline Roofing' });
  screen.getByText('Roof repair');
  await press('Continue as Test Business');
  await press('Sign out');
  await press('Continue as Test Customer');
  await screen.findByText("You're writing to Ridgeline Roofing");
  await typeInto('Phone number', '415 555 2671');
  await press('Continue');
  await screen.findByText('Record Video Reply');
});

test("a business's extension reaches the dialer", async () => {
  const { company } = await openBusiness(server.url, {
    company: { contactPhone: '512-555-0147 ext 204', channels: { call: true } },
  });
  await launchApp(await signIn(server.url), `/c/${company.slug}`);
  await press('Call (512) 555-0147 ext. 204');
  expect(phoneLinks.opened).toEqual(['tel:+15125550147,204']);
});
