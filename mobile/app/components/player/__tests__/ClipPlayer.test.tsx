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
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { saveVideo } from '../../../../hooks/player/saveVideo';
import { clipFiles } from '../../../../services/clips/clipFiles';
import { clearAccountStorage } from '../../../../services/storage/accountStorage';
import { pathOf, phoneDisk } from '../../../../testing/fakes/fileSystem';
import { fakeAv } from '../../../../testing/fakes/av';
import { wakeTags } from '../../../../testing/fakes/keepAwake';
import { ClipPlayer } from '../ClipPlayer';

const mockSession = { accountKey: '' };
jest.mock('../../../../hooks/account/useSession', () => ({
  useSession: () => mockSession,
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
beforeEach(() => {
  mockSession.accountKey = randomUUID();
  fakeAv.isUnreachable = false;
});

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

  act(() => renewed.advance(10_000));
  fakeAv.isUnreachable = true;
  await act(async () => renewed.fail());
  await screen.findByText("This video couldn't be played.");
  fakeAv.isUnreachable = false;
  await press('Try again');
  expect((await playing()).status.positionMillis).toBe(30_000);
});

test('a packet that does not decode is skipped', async () => {
  render(<ClipPlayer clip={clip('a')} label='leak' autoPlay />, { wrapper });
  const first = await playing();
  act(() => first.advance(10_000));
  for (const reopensAtMs of [10_000, 11_000, 13_000]) {
    const player = await playing();
    await act(async () => player.fail());
    expect((await playing()).status.positionMillis).toBe(reopensAtMs);
  }
});

test('a repaired copy takes over at the same place, out of the full screen', async () => {
  const player = (copyId: string) => (
    <ClipPlayer clip={{ ...clip('a', copyId), copyId }} label='leak' autoPlay />
  );
  render(player('first'), { wrapper });
  const before = await playing();
  await press('Full screen');
  act(() => before.advance(20_000));
  await act(async () => screen.rerender(player('mended')));
  const after = await playing();
  expect(after.props.source.uri).toContain('mended');
  expect(after.status.positionMillis).toBe(20_000);
  expect(fakeAv.isFullScreen).toBe(false);
});

test('a long video resumes at its speed, for that account alone, until it signs out', async () => {
  async function reopen() {
    render(<ClipPlayer clip={clip('a')} label='leak' />, { wrapper });
    await act(async () => {});
    await press('Play leak');
    return playing();
  }
  const afresh = { positionMillis: 0, rate: 1 };
  const { accountKey } = mockSession;
  const first = await reopen();
  await press('Speed 1×');
  act(() => first.advance(20_000));
  screen.unmount();

  mockSession.accountKey = randomUUID();
  expect((await reopen()).status).toMatchObject(afresh);
  screen.unmount();

  mockSession.accountKey = accountKey;
  expect((await reopen()).status).toMatchObject({
    positionMillis: 30_000,
    rate: 1.5,
  });
  screen.unmount();

  await clearAccountStorage(accountKey);
  expect((await reopen()).status).toMatchObject(afresh);
});

test('it says when it starts and stops playing, and when it goes', async () => {
  const onPlayingChange = jest.fn();
  render(
    <ClipPlayer clip={clip('a')} label='leak' {...{ onPlayingChange }} />,
    { wrapper }
  );
  for (const action of ['Play', 'Pause', 'Play']) await press(`${action} leak`);
  screen.unmount();
  expect(onPlayingChange.mock.calls.flat()).toEqual([true, false, true, false]);
});

test('a clip goes to the share sheet as a copy that says who and when', async () => {
  phoneDisk.reset();
  await clipFiles.add('c', phoneDisk.putInCache(__filename, 'clip.mov'));
  const when = new Date(2027, 0, 10, 16, 49).getTime();
  for (const who of ['An earlier one', ' ../José  "Pepe" O\'Neil: 100%? ']) {
    await saveVideo({ id: 'c', mimeType: 'video/quicktime' }, { who, when });
  }
  const shared = pathOf(jest.mocked(shareAsync).mock.lastCall![0]);
  expect(shared).toMatch(/\/José Pepe O'Neil 100 2027-01-10 16\.49\.mov$/);
  expect(readFileSync(shared)).toEqual(readFileSync(__filename));
  expect(phoneDisk.files()).toHaveLength(2);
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
