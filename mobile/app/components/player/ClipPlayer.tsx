import { LIMITS } from '@voicemail/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useOnline } from '../../../hooks/common/useOnline';
import {
  type SavedClip,
  saveVideo,
  type VideoLabel,
} from '../../../hooks/player/saveVideo';
import { usePlayback } from '../../../hooks/player/usePlayback';
import { resolveUrl } from '../../../utils/resolveUrl';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { Filmstrip } from './Filmstrip';
import { watchPlayerKeys } from './mediaElement';
import { frameShape, type FrameSize, type PlayableClip } from './playableClip';
import {
  LateSpinner,
  LengthTag,
  PlaybackFailure,
  PlayerTool,
  SaveTool,
} from './PlayerOverlays';
import { playerStyles } from './playerStyles';
import { SeekBar } from './SeekBar';
import { VideoSurface, type VideoSurfaceHandle } from './VideoSurface';

const STEP_MS = 5000;

interface ClipPlayerProps {
  clip: PlayableClip;
  /** Follows "Play" and "Pause" for screen readers. */
  label: string;
  autoPlay?: boolean;
  /** Takes its parent's size in place of the clip's shape, with no filmstrip. */
  fill?: boolean;
  /** Until it is played, the poster covers a frame of another shape. */
  cropPoster?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Fetches the video again, for when its signed URLs have expired. */
  renew?: () => Promise<PlayableClip | null | undefined>;
  /** Offers to save the video, or a clip on this device, under this name. */
  saveAs?: VideoLabel & { clip?: SavedClip };
  /** True from Play until a pause, the end, or the player's going. */
  onPlayingChange?: (isPlaying: boolean) => void;
}

/** A list's recycled cell gets a new player, so nothing carries over. */
export function ClipPlayer(props: ClipPlayerProps): ReactElement {
  return <SingleClipPlayer key={props.clip.id} {...props} />;
}

function SingleClipPlayer({
  clip,
  label,
  autoPlay = false,
  fill = false,
  cropPoster = false,
  style,
  renew,
  saveAs,
  onPlayingChange,
}: ClipPlayerProps): ReactElement {
  const styles = useThemedStyles(playerStyles);
  const isOnline = useOnline();
  const surface = useRef<VideoSurfaceHandle>(null);
  const hasRenewedPoster = useRef(false);
  const [posterSize, setPosterSize] = useState<FrameSize>({});
  const { playback, speed, dispatch, play, changeSpeed } = usePlayback(
    clip,
    autoPlay,
    renewUrl
  );
  const { positionMs, durationMs } = playback;
  const isActive = playback.phase === 'open' || playback.phase === 'renewing';
  const wantsToPlay = isActive && playback.wantsToPlay;
  const isPlaying = playback.phase === 'open' && playback.isPlaying;

  async function renewUrl(): Promise<string | null | undefined> {
    if (!renew) return clip.playbackUrl;
    return isOnline ? (await renew().catch(() => null))?.playbackUrl : null;
  }

  function renewPoster(): void {
    if (!hasRenewedPoster.current) void renewUrl();
    hasRenewedPoster.current = true;
  }

  // A browser's download of an expired URL would fail out of the app's sight.
  async function renewDownloadUrl(): Promise<string> {
    const url = isOnline && (await renew?.())?.downloadUrl;
    if (!url) throw new Error('The video could not be fetched.');
    return url;
  }

  function seek(toMs: number): void {
    dispatch({ type: 'seek', positionMs: toMs });
    surface.current?.seek(toMs);
  }

  function step(direction: 1 | -1): void {
    const toMs = positionMs + direction * STEP_MS;
    seek(Math.max(0, Math.min(toMs, durationMs || toMs)));
  }

  function jump(toMs: number): void {
    seek(toMs);
    play();
  }

  const toggle = wantsToPlay ? () => dispatch({ type: 'pause' }) : play;
  const latest = useRef({ toggle, step, onPlayingChange });
  useEffect(() => {
    latest.current = { toggle, step, onPlayingChange };
  });

  useEffect(
    () => (isActive ? watchPlayerKeys(() => latest.current) : undefined),
    [isActive]
  );

  useEffect(() => {
    if (!wantsToPlay) return;
    latest.current.onPlayingChange?.(true);
    return () => latest.current.onPlayingChange?.(false);
  }, [wantsToPlay]);

  const { copyId, playbackUrl } = clip;
  const knownCopyId = useRef(copyId);
  useEffect(() => {
    if (knownCopyId.current && knownCopyId.current !== copyId && playbackUrl) {
      surface.current?.end({ type: 'repaired', url: playbackUrl });
    }
    knownCopyId.current = copyId;
  }, [copyId, playbackUrl]);

  const aspectRatio = frameShape(clip.width ? clip : posterSize);
  const isLong = (clip.durationSec ?? 0) >= LIMITS.filmstripSeconds;

  return (
    <View style={[fill ? styles.fill : styles.frame, style]}>
      <View style={fill ? styles.fill : { aspectRatio, overflow: 'hidden' }}>
        {clip.posterUrl ? (
          <>
            <Picture url={clip.posterUrl} blurRadius={24} />
            <View style={styles.shade} />
            <Picture
              url={clip.posterUrl}
              contentFit={cropPoster && !isActive ? 'cover' : 'contain'}
              onLoad={
                clip.width ? undefined : ({ source }) => setPosterSize(source)
              }
              onError={renewPoster}
            />
          </>
        ) : null}
        {playback.phase === 'open' && (
          <VideoSurface
            key={playback.url}
            ref={surface}
            url={resolveUrl(playback.url)}
            startMs={positionMs}
            wantsToPlay={wantsToPlay}
            speed={speed}
            onEvent={dispatch}
          />
        )}
        {playback.phase === 'failed' ? (
          <PlaybackFailure onRetry={play} />
        ) : (
          <Pressable
            role='button'
            aria-label={`${wantsToPlay ? 'Pause' : 'Play'} ${label}`}
            disabled={!playbackUrl}
            onPress={toggle}
            style={({ pressed }) => [styles.cover, pressed && styles.pressed]}
          >
            {wantsToPlay && !isPlaying && <LateSpinner />}
            {!wantsToPlay && playbackUrl ? (
              <View style={styles.disc}>
                <View style={styles.playIcon}>
                  <Icon name='play' size={22} color='onMedia' />
                </View>
              </View>
            ) : null}
          </Pressable>
        )}
        {playback.phase === 'poster' && clip.durationSec ? (
          <LengthTag
            seconds={clip.durationSec}
            leftAt={Math.floor(positionMs / 1000)}
          />
        ) : null}
        <View style={styles.tools}>
          {isActive && (
            <>
              <PlayerTool label={`Speed ${speed}×`} onPress={changeSpeed}>
                <AppText
                  variant='caption'
                  color='onMedia'
                  style={styles.digits}
                >
                  {speed}×
                </AppText>
              </PlayerTool>
              <PlayerTool
                label='Full screen'
                onPress={() => surface.current?.enterFullScreen()}
              >
                <Icon name='expand' size={14} color='onMedia' />
              </PlayerTool>
            </>
          )}
          {saveAs && (saveAs.clip ?? clip.downloadUrl) ? (
            <SaveTool
              save={() => saveVideo(saveAs.clip ?? renewDownloadUrl, saveAs)}
            />
          ) : null}
        </View>
        {isActive && (
          <SeekBar
            {...{ positionMs, durationMs }}
            onSeek={seek}
            onStep={step}
          />
        )}
      </View>
      {!fill && isLong && playbackUrl ? (
        <Filmstrip clip={clip} onJump={jump} />
      ) : null}
    </View>
  );
}
