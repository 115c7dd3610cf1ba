import { get } from 'node:http';
import { Component } from 'react';
import { Platform, View } from 'react-native';

export const ResizeMode = { CONTAIN: 'contain' };
export const InterruptionModeIOS = { DoNotMix: 1 };
export const InterruptionModeAndroid = { DoNotMix: 1 };
export const PitchCorrectionQuality = {
  Medium: Platform.OS === 'ios' ? 'TimeDomain' : undefined,
};
export const VideoFullscreenUpdate = {
  PLAYER_DID_PRESENT: 1,
  PLAYER_DID_DISMISS: 3,
};

/** The phone, with its ringer switched off. */
export const fakeAv = {
  /** Those that are mounted. Unmounting unloads a player. */
  players: new Set<Video>(),
  playsInSilentMode: false,
  isFullScreen: false,
  /** While set, no URL loads. */
  isUnreachable: false,
};

export const Audio = {
  async setAudioModeAsync(mode: { playsInSilentModeIOS?: boolean }) {
    fakeAv.playsInSilentMode = mode.playsInSilentModeIOS ?? false;
  },
};

/** iOS plays a URL only if this first request is answered with 206. */
function canLoad(uri: string): Promise<boolean> {
  if (fakeAv.isUnreachable) return Promise.resolve(false);
  if (!uri.startsWith('http')) return Promise.resolve(true);
  return new Promise(resolve => {
    get(uri, { headers: { Range: 'bytes=0-1' }, agent: false }, response => {
      response.resume();
      resolve(response.statusCode === 206);
    }).on('error', () => resolve(false));
  });
}

export class Video extends Component<any> {
  status = {
    isLoaded: false,
    shouldPlay: false,
    positionMillis: 0,
    rate: 1,
    shouldCorrectPitch: false,
    pitchCorrectionQuality: 'Varispeed',
    isBuffering: false,
    ...this.props.status,
  };
  loads = 0;
  private isHeldBySystem = false;

  get isPlaying(): boolean {
    const { isLoaded, shouldPlay, isBuffering } = this.status;
    return isLoaded && shouldPlay && !isBuffering && !this.isHeldBySystem;
  }

  /** iOS "corrects" with the algorithm that it is given, and its default does nothing. */
  get keepsPitch(): boolean {
    const { shouldCorrectPitch, pitchCorrectionQuality } = this.status;
    return (
      shouldCorrectPitch &&
      (Platform.OS !== 'ios' || pitchCorrectionQuality !== 'Varispeed')
    );
  }

  /** Only playback that JavaScript starts applies the audio mode. */
  get isAudible(): boolean {
    const getsPastTheSwitch =
      fakeAv.playsInSilentMode && !this.props.useNativeControls;
    return this.isPlaying && (Platform.OS !== 'ios' || getsPastTheSwitch);
  }

  componentDidMount() {
    fakeAv.players.add(this);
    void this.load();
  }

  componentDidUpdate(before: any) {
    if (before.source.uri !== this.props.source.uri) void this.load();
  }

  componentWillUnmount() {
    fakeAv.players.delete(this);
  }

  async setStatusAsync(change: object) {
    Object.assign(this.status, change);
    this.isHeldBySystem = false;
    await Promise.resolve();
    this.report();
  }

  async presentFullscreenPlayer() {
    this.setFullScreen(true);
  }

  async dismissFullscreenPlayer() {
    this.setFullScreen(false);
  }

  /** For tests: lets time pass. */
  advance(ms: number) {
    if (this.isPlaying) this.status.positionMillis += ms * this.status.rate;
    this.report();
  }

  /** For tests: headphones come out. Neither platform clears `shouldPlay`. */
  pauseBySystem() {
    this.isHeldBySystem = true;
    this.report();
  }

  /** For tests: the network falls behind, or catches up. */
  setBuffering(isBuffering: boolean) {
    this.status.isBuffering = isBuffering;
    this.report();
  }

  /** For tests: reaches the end of the clip. */
  finish() {
    this.status.shouldPlay = false;
    this.report({ didJustFinish: true });
  }

  /** For tests: a later request is refused, or a packet does not decode. */
  fail() {
    this.status.isLoaded = false;
    this.props.onError?.('The AVPlayerItem instance has failed');
  }

  render() {
    return <View testID='video' />;
  }

  private async load() {
    this.loads += 1;
    const isLoaded = await canLoad(this.props.source.uri);
    if (!fakeAv.players.has(this)) return;
    if (!isLoaded) return this.fail();
    // A stream's length is not known here, and the app allows for that.
    Object.assign(this.status, { isLoaded: true, durationMillis: Infinity });
    this.report();
  }

  private setFullScreen(isFullScreen: boolean) {
    fakeAv.isFullScreen = isFullScreen;
    this.props.onFullscreenUpdate?.({
      fullscreenUpdate: isFullScreen
        ? VideoFullscreenUpdate.PLAYER_DID_PRESENT
        : VideoFullscreenUpdate.PLAYER_DID_DISMISS,
    });
  }

  private report(extra = {}) {
    if (!fakeAv.players.has(this)) return;
    this.props.onPlaybackStatusUpdate?.({
      ...this.status,
      isPlaying: this.isPlaying,
      ...extra,
    });
  }
}
