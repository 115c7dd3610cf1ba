import {
  Audio,
  InterruptionModeAndroid,
  InterruptionModeIOS,
  PitchCorrectionQuality,
  ResizeMode,
  Video,
  VideoFullscreenUpdate,
  type AVPlaybackStatus,
} from 'expo-av';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useScreenAwake } from '../../../hooks/common/useScreenAwake';
import type { PlaybackEvent } from '../../../hooks/player/playbackState';
import { isRunning, watchMediaElement } from './mediaElement';

export interface VideoSurfaceHandle {
  seek(positionMs: number): void;
  enterFullScreen(): void;
  /** Reports an event that removes this surface. */
  end(event: PlaybackEvent): void;
}

interface VideoSurfaceProps {
  ref: Ref<VideoSurfaceHandle>;
  url: string;
  /** Read once, when the surface appears. */
  startMs: number;
  wantsToPlay: boolean;
  speed: number;
  onEvent(event: PlaybackEvent): void;
}

const AUDIBLE_WITH_RINGER_OFF = {
  playsInSilentModeIOS: true,
  interruptionModeIOS: InterruptionModeIOS.DoNotMix,
  interruptionModeAndroid: InterruptionModeAndroid.DoNotMix,
};

// Without a quality, iOS "corrects" with an algorithm that raises the pitch.
const NATURAL_PITCH = {
  shouldCorrectPitch: true,
  pitchCorrectionQuality: PitchCorrectionQuality.Medium,
};

// A command fails when the clip has not loaded or has gone. `onError` tells why.
const ignore = (): void => undefined;

/** The app's only use of expo-av. */
export function VideoSurface({
  ref,
  url,
  startMs,
  wantsToPlay,
  speed,
  onEvent,
}: VideoSurfaceProps): ReactElement {
  const frame = useRef<View>(null);
  const video = useRef<Video>(null);
  const isFullScreen = useRef(false);
  const wasRunning = useRef(false);
  // Phones apply this while loading. The web reads only `shouldPlay` from it.
  const [initial] = useState({
    shouldPlay: wantsToPlay,
    positionMillis: startMs,
    rate: speed,
    ...NATURAL_PITCH,
    progressUpdateIntervalMillis: 250,
  });

  // iOS and browsers keep the screen on by themselves.
  useScreenAwake(Platform.OS === 'android' && wantsToPlay);

  useLayoutEffect(() => {
    Audio.setAudioModeAsync(AUDIBLE_WITH_RINGER_OFF).catch(ignore);
    const { positionMillis } = initial;
    if (positionMillis > 0) {
      video.current?.setStatusAsync({ positionMillis }).catch(ignore);
    }
  }, [initial]);

  // A layout effect still runs inside the tap, which browsers need for sound.
  useLayoutEffect(() => {
    video.current
      ?.setStatusAsync({
        shouldPlay: wantsToPlay,
        rate: speed,
        ...NATURAL_PITCH,
      })
      .catch((error: Error) => {
        if (error.name === 'NotAllowedError') onEvent({ type: 'pause' });
      });
  }, [wantsToPlay, speed, onEvent]);

  useEffect(
    () => watchMediaElement(frame.current, () => onEvent({ type: 'pause' })),
    [onEvent]
  );

  useImperativeHandle(ref, () => ({
    seek(positionMillis) {
      video.current?.setStatusAsync({ positionMillis }).catch(ignore);
    },
    end,
    enterFullScreen() {
      video.current?.presentFullscreenPlayer().catch(ignore);
    },
  }));

  /** Removing the surface must not strand the full screen. */
  async function end(event: PlaybackEvent): Promise<void> {
    if (isFullScreen.current) {
      isFullScreen.current = false;
      await video.current?.dismissFullscreenPlayer().catch(ignore);
    }
    onEvent(event);
  }

  function report(status: AVPlaybackStatus): void {
    if (!status.isLoaded) return;
    if (status.didJustFinish) return void end({ type: 'finish' });
    const { durationMillis, positionMillis, isPlaying } = status;
    // The web says `isLoaded` from the start, but has no length until it is.
    if (durationMillis) onEvent({ type: 'loaded', durationMs: durationMillis });
    onEvent({ type: 'progress', positionMs: positionMillis, isPlaying });
    if (wasRunning.current && !isRunning(status)) onEvent({ type: 'pause' });
    wasRunning.current = isRunning(status);
  }

  return (
    <View ref={frame} style={StyleSheet.absoluteFill}>
      <Video
        ref={video}
        source={{ uri: url }}
        status={initial}
        resizeMode={ResizeMode.CONTAIN}
        style={StyleSheet.absoluteFill}
        videoStyle={{ width: '100%', height: '100%' }}
        onPlaybackStatusUpdate={report}
        onError={() => void end({ type: 'error' })}
        onFullscreenUpdate={({ fullscreenUpdate }) => {
          isFullScreen.current =
            fullscreenUpdate === VideoFullscreenUpdate.PLAYER_DID_PRESENT;
        }}
      />
    </View>
  );
}
