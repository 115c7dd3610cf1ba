import { act, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Viewfinder } from '../../../app/components/recorder/Viewfinder';
import type { Facing } from '../../../services/recorder/camera/types';
import { phoneCamera } from '../../../testing/fakes/camera';
import { useCameraFeed } from '../useCameraFeed';

let feed: ReturnType<typeof useCameraFeed>;

function Camera({ facing = 'back' as Facing, isFilming = false }) {
  feed = useCameraFeed(facing, false, isFilming);
  return feed.picture && <Viewfinder picture={feed.picture} />;
}

async function pass(ms: number) {
  for (let passed = 0; passed < ms; passed += 100) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

function hold(way: 'portrait' | 'landscape') {
  const [width, height] = way === 'portrait' ? [390, 844] : [844, 390];
  const window = { width, height, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window }));
}

function nextTakeIsLandscape() {
  expect(feed.status.phase).toBe('ready');
  phoneCamera.view!.recordAsync({}).catch(() => {});
  void phoneCamera.fail('nothing');
  return phoneCamera.recordings.pop()!.isLandscape;
}

beforeEach(() => {
  jest.useFakeTimers();
  hold('portrait');
});
afterEach(() => void jest.useRealTimers());

test('is ready only once the camera has settled, after a flip too', async () => {
  const { rerender } = render(<Camera />);
  await pass(300);
  expect(feed.status.phase).toBe('starting');
  await pass(1000);
  expect(feed.status.phase).toBe('ready');

  rerender(<Camera facing='front' />);
  expect(feed.status.phase).toBe('starting');
  await pass(1000);
  expect(feed.status.phase).toBe('ready');
});

test.each([
  ['busy', 'inUse'],
  ['missing', 'noCamera'],
] as const)(
  'tells a %s camera apart, and tries again',
  async (hardware, problem) => {
    phoneCamera.hardware = hardware;
    render(<Camera />);
    await pass(11_000);
    expect(feed.status).toEqual({ phase: 'failed', problem });

    phoneCamera.hardware = 'free';
    act(feed.retry);
    await pass(1000);
    expect(feed.status.phase).toBe('ready');
  }
);

test('keeps the preview through a reset that the phone recovers from', async () => {
  render(<Camera />);
  await pass(1000);
  const { view } = phoneCamera;
  act(() => view!.props.onMountError({ message: 'Camera session was reset' }));
  expect(phoneCamera.view).toBe(view);
});

test('films the way the phone was turned, even when pointed at the ceiling', async () => {
  render(<Camera />);
  await pass(1000);
  hold('landscape');
  phoneCamera.isFlat = true;
  await pass(1000);
  expect(nextTakeIsLandscape()).toBe(true);

  hold('portrait');
  await pass(1000);
  expect(nextTakeIsLandscape()).toBe(false);
});

test('a turn while filming leaves the camera alone until the recording is over', async () => {
  const { rerender } = render(<Camera />);
  await pass(1000);
  const { view } = phoneCamera;
  rerender(<Camera isFilming />);
  hold('landscape');
  await pass(1000);
  expect(phoneCamera.view).toBe(view);

  rerender(<Camera />);
  await pass(1000);
  expect(nextTakeIsLandscape()).toBe(true);
});
