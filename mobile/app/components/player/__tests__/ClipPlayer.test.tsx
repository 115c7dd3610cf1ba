import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { fakeAv } from '../../../../testing/fakes/av';
import { wakeTags } from '../../../../testing/fakes/keepAwake';
import { ClipPlayer } from '../ClipPlayer';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef<{ Elsewhere: undefined }>();
const Elsewhere = () => null;

function wrapper({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name='Here'>{() => children}</Stack.Screen>
        <Stack.Screen name='Elsewhere' component={Elsewhere} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const clip = (id: string, signature = 'old') => ({
  id,
  playbackUrl: `file:///${id}.mp4?${signature}`,
  durationSec: 60,
});

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function playing() {
  await waitFor(() =>
    expect([...fakeAv.players].map(one => one.isPlaying)).toEqual([true])
  );
  return [...fakeAv.players][0]!;
}

test('Silent on iPhone: it is audible with the ringer off', async () => {
  render(<ClipPlayer clip={clip('a')} label='leak' />, { wrapper });
  expect(fakeAv.players.size).toBe(0);
  await press('Play leak');
  expect((await playing()).isAudible).toBe(true);
});

test('Sound goes on after leaving: one player at a time, stopped on blur', async () => {
  render(
    <>
      <ClipPlayer clip={clip('a')} label='leak' autoPlay />
      <ClipPlayer clip={clip('b')} label='roof' />
    </>,
    { wrapper }
  );
  await playing();
  await press('Play roof');
  expect((await playing()).props.source.uri).toContain('b.mp4');
  await act(async () => navigation.navigate('Elsewhere'));
  expect(fakeAv.players.size).toBe(0);
});

test('a newly signed URL changes nothing, and a recycled cell stops', async () => {
  render(<ClipPlayer clip={clip('a')} label='leak' autoPlay />, { wrapper });
  const player = await playing();
  screen.rerender(<ClipPlayer clip={clip('a', 'new')} label='leak' />);
  expect(await playing()).toBe(player);
  expect(player.loads).toBe(1);
  screen.rerender(<ClipPlayer clip={clip('b')} label='roof' />);
  expect(fakeAv.players.size).toBe(0);
});

test('an expired URL is renewed at the same place and speed', async () => {
  const renew = async () => clip('a', 'new');
  render(<ClipPlayer clip={clip('a')} label='leak' renew={renew} />, {
    wrapper,
  });
  await press('Play leak');
  const expiring = await playing();
  await press('Speed 1×');
  act(() => expiring.advance(10_000));
  await act(async () => expiring.fail());

  const renewed = await playing();
  expect(renewed.props.source.uri).toBe(clip('a', 'new').playbackUrl);
  expect(renewed.status).toMatchObject({ positionMillis: 15_000, rate: 1.5 });
  expect(renewed.keepsPitch).toBe(true);

  await act(async () => renewed.fail());
  expect(screen.getByText("This video couldn't be played.")).toBeTruthy();
  await press('Try again');
  expect((await playing()).status.positionMillis).toBe(15_000);
});

test('a screen reader can seek, and the end leaves the full screen', async () => {
  render(<ClipPlayer clip={clip('a')} label='leak' autoPlay />, { wrapper });
  const player = await playing();
  await act(async () =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })
  );
  expect(player.status.positionMillis).toBe(5000);

  await press('Full screen');
  expect(fakeAv.isFullScreen).toBe(true);
  await act(async () => player.finish());
  expect(fakeAv.isFullScreen).toBe(false);
  expect(screen.getByRole('button', { name: 'Play leak' })).toBeTruthy();
});

test('a pause by the system, as when headphones come out, shows as a pause', async () => {
  render(<ClipPlayer clip={clip('a')} label='leak' autoPlay />, { wrapper });
  const player = await playing();
  await act(async () => player.pauseBySystem());
  await press('Play leak');
  await playing();
});

test('waiting for the network is no pause', async () => {
  render(<ClipPlayer clip={clip('a')} label='leak' autoPlay />, { wrapper });
  const player = await playing();
  await act(async () => player.setBuffering(true));
  await act(async () => player.setBuffering(false));
  expect(player.isPlaying).toBe(true);
});

test("Android's screen stays on only while a clip plays", async () => {
  render(<ClipPlayer clip={clip('a')} label='leak' autoPlay />, { wrapper });
  await playing();
  expect(wakeTags.size).toBe(Platform.OS === 'android' ? 1 : 0);
  await press('Pause leak');
  expect(wakeTags.size).toBe(0);
});
