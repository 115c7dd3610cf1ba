// expo-camera, with the habits of each platform's native side.
import { randomUUID } from 'node:crypto';
import { Component } from 'react';
import { AppState, Dimensions, Platform, View } from 'react-native';
import { generateClip } from '../../../testing/clips';
import { phoneDisk } from './fileSystem';

type Status = 'undetermined' | 'granted' | 'denied';
const isIos = Platform.OS === 'ios';
/** How long after "ready" an iPhone's session is really running. */
const WARM_UP_MS = 200;

function isWindowWide() {
  const { width, height } = Dimensions.get('window');
  return width > height;
}

const fresh = () => ({
  camera: 'undetermined' as Status,
  microphone: 'undetermined' as Status,
  /** What the user taps when asked. */
  answers: { camera: 'granted' as Status, microphone: 'granted' as Status },
  prompts: 0,
  hardware: 'free' as 'free' | 'busy' | 'missing',
  /** The file that a recording yields; a short generated clip by default. */
  clipPath: null as string | null,
  /** Whether iOS leaves the promise unsettled after `stopRecording`. */
  hangsOnStop: false,
  /** Pointed at the ceiling or the floor. */
  isFlat: false,
  recordings: [] as { options: any; props: any; isLandscape: boolean }[],
  view: null as CameraView | null,
});

/** What a test can see of the camera, and do to it. */
export const phoneCamera = {
  ...fresh(),
  isRecording: () => Boolean(phoneCamera.view?.recording),
  /** The native time or size limit ends the recording with a whole file. */
  reachLimit: () => phoneCamera.view!.finish('whole'),
  /** A call or a lost camera: the promise rejects, whatever is on disk. */
  fail: (left: 'playable' | 'nothing') => phoneCamera.view!.finish(left),
  reset: () => void Object.assign(phoneCamera, fresh()),
};
beforeEach(phoneCamera.reset);

function permission(name: 'camera' | 'microphone') {
  const read = async () => ({
    status: phoneCamera[name],
    granted: phoneCamera[name] === 'granted',
    canAskAgain: !(isIos && phoneCamera[name] === 'denied'),
  });
  const request = async () => {
    const { granted, canAskAgain } = await read();
    if (!granted && canAskAgain) {
      phoneCamera.prompts += 1;
      phoneCamera[name] = phoneCamera.answers[name];
    }
    return read();
  };
  return { read, request };
}

export const Camera = {
  getCameraPermissionsAsync: permission('camera').read,
  requestCameraPermissionsAsync: permission('camera').request,
  getMicrophonePermissionsAsync: permission('microphone').read,
  requestMicrophonePermissionsAsync: permission('microphone').request,
};

export class CameraView extends Component<any> {
  recording: {
    resolve(result: { uri: string }): void;
    reject(error: Error): void;
  } | null = null;
  private openedAt = Infinity;
  private wasOpenedWide = false;
  private appState?: { remove(): void };

  componentDidMount() {
    if (phoneCamera.view) throw new Error('Only one preview may be live');
    if (phoneCamera.camera !== 'granted') throw new Error('No permission');
    phoneCamera.view = this;
    // Android closes the file properly when its source goes inactive.
    this.appState = AppState.addEventListener('change', state => {
      if (state === 'background')
        void this.finish(isIos ? 'playable' : 'whole');
    });
    setTimeout(() => this.open());
  }

  componentDidUpdate(before: any) {
    if (before.facing === this.props.facing) return;
    void this.finish('nothing');
    this.openedAt = Date.now();
    if (!isIos) setTimeout(() => this.open());
  }

  componentWillUnmount() {
    void this.finish('nothing');
    this.appState?.remove();
    if (phoneCamera.view === this) phoneCamera.view = null;
  }

  private open() {
    if (phoneCamera.hardware === 'free') {
      this.openedAt = Date.now();
      this.wasOpenedWide = isWindowWide();
      this.props.onCameraReady?.();
    } else if (phoneCamera.hardware === (isIos ? 'busy' : 'missing')) {
      this.props.onMountError?.({ message: 'Camera could not be started' });
    }
  }

  /** Android decides when the camera opens. iOS takes a flat phone for upright. */
  private filmsLandscape() {
    if (!isIos) return this.wasOpenedWide;
    const { responsiveOrientationWhenOrientationLocked: usesTilt } = this.props;
    return isWindowWide() && (Boolean(usesTilt) || !phoneCamera.isFlat);
  }

  async recordAsync(options: any) {
    if (this.props.mode !== 'video') throw new Error('Output not ready');
    if (!isIos && phoneCamera.microphone !== 'granted') {
      throw new Error('Missing permissions: RECORD_AUDIO');
    }
    if (options.maxFileSize >= 2 ** 31) throw new Error('Not a 32-bit integer');
    const isTooSoon = Date.now() - this.openedAt < WARM_UP_MS;
    if (isIos && (isTooSoon || this.recording)) return new Promise(() => {});
    phoneCamera.recordings.push({
      options,
      props: this.props,
      isLandscape: this.filmsLandscape(),
    });
    return new Promise<{ uri: string }>((resolve, reject) => {
      this.recording = { resolve, reject };
    });
  }

  stopRecording() {
    void this.finish(phoneCamera.hangsOnStop ? 'unsettled' : 'whole');
  }

  async finish(outcome: 'whole' | 'playable' | 'unsettled' | 'nothing') {
    const { recording } = this;
    this.recording = null;
    if (!recording) return;
    if (outcome !== 'nothing') {
      const uri = phoneDisk.putInCache(
        phoneCamera.clipPath ?? (await generateClip()),
        `Camera/${randomUUID()}.${isIos ? 'mov' : 'mp4'}`
      );
      if (outcome === 'whole') return recording.resolve({ uri });
    }
    if (outcome !== 'unsettled') {
      recording.reject(new Error('An error occurred while recording a video'));
    }
  }

  render() {
    return <View testID='camera-preview' />;
  }
}
