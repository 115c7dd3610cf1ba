import { act, render } from '@testing-library/react-native';
import { Viewfinder } from '../../app/components/recorder/Viewfinder';
import type { Facing } from '../../services/media/camera/types';
import { phoneCamera } from '../../testing/fakes/camera';
import { useCameraFeed } from '../useCameraFeed';

let feed: ReturnType<typeof useCameraFeed>;

function Camera({ facing = 'back' }: { facing?: Facing }) {
  feed = useCameraFeed(facing, false);
  return feed.picture && <Viewfinder picture={feed.picture} />;
}

async function pass(ms: number) {
  for (let passed = 0; passed < ms; passed += 100) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

beforeEach(() => void jest.useFakeTimers());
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
