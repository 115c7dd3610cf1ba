import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Greeting } from '@voicemail/contract';
import { shareAsync } from 'expo-sharing';
import { Modal, Share } from 'react-native';
import { generateFile } from '../../../../testing/clips';
import { openBusiness, signIn } from '../../../../testing/scenarios';
import {
  launchApp,
  openTab,
  press,
  serverForTests,
  typeInto,
} from '../../../testing/app';
import { pathOf, phoneDisk } from '../../../testing/fakes/fileSystem';
import { phoneGallery } from '../../../testing/fakes/imagePicker';
import { answerAlert, phoneLinks } from '../../../testing/phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const server = serverForTests();
beforeEach(phoneDisk.reset);

test('a holder creates a company, subscribes, adds a logo and shares the link', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const holder = await signIn(server.url, undefined, { role: 'holder' });
  await launchApp(holder);
  await press('Set up your company');
  await typeInto('Company name', 'Clearwater Plumbing');
  await press('Service type: Choose');
  await press('Plumbing', 'radio');
  await typeInto('City', 'Waco');
  await press('State: Choose');
  await press('Texas', 'radio');
  await press('Create company');

  await press('Subscribe to Tree Box');
  await press('Confirm test purchase');
  await screen.findByText(/^Renews on /);
  await press('Add your first greeting');
  await screen.findByText('0 of 10 used');

  await openTab('Company');
  phoneGallery.choice = {
    path: await generateFile('png', [
      '-f',
      'lavfi',
      '-i',
      'color=teal:s=64x64',
      '-frames:v',
      '1',
    ]),
  };
  await press('Add a logo');
  await screen.findByRole('button', { name: 'Change logo' });
  await press('Save changes');
  await waitFor(() => expect(screen.queryByText('Save changes')).toBeNull());
  const { logoUrl } = await holder.ok('GET', '/me/company');
  expect((await holder.call('GET', logoUrl)).status).toBe(200);

  await press('Share link');
  expect(share).toHaveBeenCalledWith({
    message: `Send Clearwater Plumbing a video: ${server.url}/c/clearwater-plumbing`,
  });
  await press('QR code');
  await press('Share QR code');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [sharedUri] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(readFileSync(pathOf(sharedUri)).subarray(1, 4).toString()).toBe('PNG');
});

test("a holder reorders by a screen reader's actions, renames and deletes", async () => {
  const { holder } = await openBusiness(server.url, {
    categories: ['Leak', 'Gutters', 'Skylights'],
  });
  const expectSaved = (...names: string[]) =>
    waitFor(async () => {
      const { items } = await holder.ok('GET', '/greetings');
      expect(items.map((one: Greeting) => one.categoryName)).toEqual(names);
    });
  await launchApp(holder);
  await openTab('Greetings');

  const first = await screen.findByLabelText('Leak, 0:02');
  expect(first.props.accessibilityActions).toEqual([
    { name: 'Move down', label: 'Move down' },
  ]);
  fireEvent(first, 'accessibilityAction', {
    nativeEvent: { actionName: 'Move down' },
  });
  await expectSaved('Gutters', 'Leak', 'Skylights');

  await press('Skylights, 0:02');
  const modal = screen.UNSAFE_getByType(Modal).instance;
  await press('Rename or edit prompt');
  // iOS would drop a second modal that came while this one was closing.
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
  await press('New roof');
  await press('Save');
  await expectSaved('Gutters', 'Leak', 'New roof');

  await press('New roof, 0:02');
  await press('Delete');
  expect((await answerAlert('Delete')).title).toBe('Delete "New roof"?');
  await screen.findByText('2 of 10 used');
  await expectSaved('Gutters', 'Leak');
});

test("Call, Email and SMS hand the company's details to the device's apps", async () => {
  const { company } = await openBusiness(server.url, {
    company: {
      contactPhone: '(512) 555-0147',
      smsNumber: '(512) 555-0163',
      contactEmail: 'jobs?bcc=x&y@ridgeline.example',
      channels: { call: true, email: true, sms: true },
    },
  });
  await launchApp(await signIn(server.url), `/c/${company.slug}`);
  await press('Call (512) 555-0147');
  await press(/^Email/);
  await press('SMS (512) 555-0163');
  expect(phoneLinks.opened).toEqual([
    'tel:+15125550147',
    'mailto:jobs%3Fbcc%3Dx%26y@ridgeline.example',
    'sms:+15125550163',
  ]);

  jest
    .spyOn(require('expo-linking'), 'openURL')
    .mockRejectedValueOnce(new Error('No app'));
  await press(/^Call/);
  expect((await answerAlert('OK')).message).toBe(
    'The number is (512) 555-0147.'
  );

  await press('Roof repair, 0:02');
  await screen.findByRole('button', { name: 'Pause Roof repair greeting' });
  screen.getByText('About: Roof repair');
});
