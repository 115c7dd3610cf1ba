import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Greeting, Page } from '@voicemail/contract';
import { Platform } from 'react-native';
import { generateClip } from '../../../../testing/clips';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
} from '../../../../testing/scenarios';
import {
  launchApp,
  openTab,
  press,
  serverForTests,
  typeInto,
} from '../../../testing/app';
import { phoneCamera } from '../../../testing/fakes/camera';
import { phoneDisk } from '../../../testing/fakes/fileSystem';
import { phoneGallery } from '../../../testing/fakes/imagePicker';
import { wakeTags } from '../../../testing/fakes/keepAwake';
import {
  answerAlert,
  phoneLinks,
  phoneNetwork,
  setAppState,
} from '../../../testing/phone';
import {
  recordDraft,
  startFilming,
  waitForMessages,
} from '../../../testing/recorder';

const server = serverForTests();
beforeEach(phoneDisk.reset);

const button = (name: string) => screen.getByRole('button', { name });
const cameraProps = () => phoneCamera.view!.props;

test('Flipping the camera ends the recording with an error: nothing is lost, and the video arrives once', async () => {
  const { company, holder } = await openBusiness(server.url);
  await launchApp(await signIn(server.url), `/c/${company.slug}`);
  await press(/^Roof repair/);
  await press('Record Video Reply');

  // After a recording that hung, iOS's camera takes no other until it is reopened.
  await startFilming();
  const failedCamera = phoneCamera.view;
  await act(() => phoneCamera.fail('nothing'));
  await screen.findByText(/before anything could be saved/);
  await waitFor(() =>
    expect([null, failedCamera].includes(phoneCamera.view)).toBe(false)
  );
  phoneCamera.recordings = [];

  await press('Flashlight', 'switch');
  await waitFor(() =>
    expect(cameraProps()).toMatchObject({ facing: 'back', enableTorch: true })
  );
  await press('Flip camera');
  expect(cameraProps()).toMatchObject({ facing: 'front', enableTorch: false });
  expect(screen.queryByLabelText('Choose from gallery')).toBeNull();

  await startFilming();
  fireEvent.press(button('Flip camera'));
  expect(phoneCamera.isRecording()).toBe(true);
  expect(wakeTags.size).toBe(1);
  expect(phoneCamera.recordings).toMatchObject([
    {
      options: { maxDuration: 300, codec: 'avc1' },
      props: { videoQuality: '720p', videoBitrate: 2_000_000 },
    },
  ]);
  await press('Stop recording');

  await typeInto('Note (optional)', '  It drips when it rains ');
  expect(phoneCamera.view).toBeNull();
  const send = button('Send');
  act(() => [1, 2].forEach(() => fireEvent.press(send)));

  expect(await waitForMessages(holder, 1)).toMatchObject([
    { text: 'It drips when it rains', video: { status: 'ready' } },
  ]);
  await screen.findByLabelText('Message');
  await waitFor(() => expect(phoneDisk.files()).toEqual([]));
  expect(wakeTags.size).toBe(0);
});

test('a draft is offered after a restart, to its own account only, and sends offline', async () => {
  const { company, holder } = await openBusiness(server.url);
  const caller = await signIn(server.url);
  const link = `/c/${company.slug}`;
  await launchApp(caller, link);
  await press('Record Video Reply');
  await startFilming();
  act(() => setAppState('background'));
  await screen.findByText(/Recording was interrupted/);
  act(() => setAppState('active'));
  await typeInto('Note (optional)', 'Under the sink');
  await press('Back');
  await press('Keep for later');
  await screen.findByLabelText('Record Video Reply');

  screen.unmount();
  await launchApp(await signIn(server.url), link);
  await press('Record Video Reply');
  await screen.findByRole('button', { name: 'Start recording' });

  screen.unmount();
  phoneDisk.clearCache();
  await launchApp(caller);
  await screen.findByText('For Ridgeline Roofing');
  phoneNetwork.setConnected(false);
  await press('Review video');
  await screen.findByDisplayValue('Under the sink');
  await press('Send');
  await screen.findByText(/Will send when online/);
  phoneNetwork.setConnected(true);
  expect(await waitForMessages(holder, 1)).toMatchObject([
    { text: 'Under the sink' },
  ]);
});

test('a denied camera or microphone is explained, and checked again on return', async () => {
  const { holder } = await openBusiness(server.url, { categories: [] });
  phoneCamera.answers = { camera: 'denied', microphone: 'denied' };
  await launchApp(holder);
  await openTab('Greetings');
  await press('Add greeting');
  await typeInto('Category name', 'Gutters');
  await press('Record');
  const allowInSettings = async (name: 'camera' | 'microphone') => {
    await press('Open Settings');
    act(() => setAppState('background'));
    phoneCamera[name] = 'granted';
    act(() => setAppState('active'));
  };

  await screen.findByText('Camera access is off');
  expect(button('Choose from gallery')).toBeEnabled();
  await allowInSettings('camera');
  await screen.findByText('Microphone access is off');
  await allowInSettings('microphone');
  expect(phoneLinks.opened).toEqual(['app-settings:', 'app-settings:']);

  await recordDraft();
  expect(phoneCamera.prompts).toBe(2);
  expect(phoneCamera.recordings[0]!.props.facing).toBe('front');
  expect(screen.queryByLabelText('Note (optional)')).toBeNull();
  await press('Retake');
  await answerAlert('Keep it');
  await press('Save greeting');
  await waitFor(async () =>
    expect(await holder.ok('GET', '/greetings')).toMatchObject({
      items: [{ categoryName: 'Gutters' }],
    })
  );
});

test('a greeting is replaced from the gallery, with no camera asked for', async () => {
  const { holder } = await openBusiness(server.url);
  const path = await generateClip({ seconds: 3 });
  phoneGallery.choice = { path, durationMs: 360_000 };
  await launchApp(holder);
  await openTab('Greetings');
  await press(/^Roof repair/);
  await press('Upload a new video');
  await screen.findByText('That video is 6:00 long. The limit is 5:00.');

  phoneGallery.choice = { path, durationMs: 3000 };
  await press('Choose from gallery');
  await press('Save greeting');
  await waitFor(async () => {
    const { items } = await holder.ok<Page<Greeting>>('GET', '/greetings');
    expect(items).toMatchObject([{ video: { durationSec: 3 } }]);
  });
  expect(phoneCamera.prompts).toBe(0);
});

test('a reply whose last slot is used on another device is kept, with a way on', async () => {
  const business = await openBusiness(server.url, { plan: 'single' });
  const { id } = await startThread(await signIn(server.url), business);
  await launchApp(business.holder, `/t/${id}`);
  await press('Reply with a video');
  await startFilming();
  for (const text of ['One', 'Two', 'Three']) {
    await sendText(business.holder, id, text);
  }
  await press('Stop recording');

  await screen.findByText(/Your video is safe on this device/);
  expect(screen.getByText('0 replies left')).toBeVisible();
  expect(button('Send')).toBeDisabled();
  await press('Call customer');
  await waitFor(() => expect(phoneLinks.opened).toEqual(['tel:+14155550132']));

  await press('Back');
  await press('Discard video');
  await waitFor(() => expect(phoneDisk.files()).toEqual([]));
});

test('on Android the Recorder alone turns with the phone, even with auto-rotate off', async () => {
  const followsSensor = () =>
    screen.UNSAFE_queryAllByProps({ screenOrientation: 'all' }).length > 0;
  const { company } = await openBusiness(server.url, { plan: 'single' });
  await launchApp(await signIn(server.url), `/c/${company.slug}`);
  await screen.findByRole('button', { name: 'Record Video Reply' });
  expect(followsSensor()).toBe(false);

  await press('Record Video Reply');
  await screen.findByRole('button', { name: 'Start recording' });
  expect(followsSensor()).toBe(Platform.OS === 'android');
});
