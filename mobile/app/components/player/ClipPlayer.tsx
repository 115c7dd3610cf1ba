import { useRef, useState, type ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useOnline } from '../../../hooks/common/useOnline';
import { resolveUrl } from '../../../utils/resolveUrl';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { frameShape, type FrameSize, type PlayableClip } from './playableClip';
import {
  LateSpinner,
  LengthTag,
  PlaybackFailure,
  PlayerTool,
} from './PlayerOverlays';
import { playerStyles } from './playerStyles';
import { PosterImage } from './PosterImage';
import { SeekBar } from './SeekBar';
import { usePlayback } from './usePlayback';
import { VideoSurface, type VideoSurfaceHandle } from './VideoSurface';

interface ClipPlayerProps {
  clip: PlayableClip;
  /** Follows "Play" and "Pause" for screen readers. */
  label: string;
  autoPlay?: boolean;
  /** Takes its parent's size in place of the clip's shape. */
  fill?: boolean;
  /** Until it is played, the poster covers a frame of another shape. */
  cropPoster?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Fetches the clip again, for when its signed URLs have expired. */
  renew?: () => Promise<PlayableClip | null | undefined>;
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
}: ClipPlayerProps): ReactElement {
  const styles = useThemedStyles(playerStyles);
  const isOnline = useOnline();
  const surface = useRef<VideoSurfaceHandle>(null);
  const hasRenewedPoster = useRef(false);
  const [durationMs, setDurationMs] = useState((clip.durationSec ?? 0) * 1000);
  const [posterSize, setPosterSize] = useState<FrameSize>({});
  const { playback, speed, dispatch, play, changeSpeed } = usePlayback(
    clip.playbackUrl ?? '',
    autoPlay,
    renewUrl
  );

  async function renewUrl(): Promise<string | undefined> {
    if (!isOnline) return undefined;
    const renewed = await renew?.().catch(() => null);
    return renewed?.playbackUrl ?? undefined;
  }

  function renewPoster(): void {
    if (!hasRenewedPoster.current) void renewUrl();
    hasRenewedPoster.current = true;
  }

  function seek(positionMs: number): void {
    dispatch({ type: 'seek', positionMs });
    surface.current?.seek(positionMs);
  }

  const isActive = playback.phase === 'open' || playback.phase === 'renewing';
  const wantsToPlay = isActive && playback.wantsToPlay;
  const isPlaying = playback.phase === 'open' && playback.isPlaying;
  const frame = fill
    ? styles.fill
    : [
        styles.frame,
        { aspectRatio: frameShape(clip.width ? clip : posterSize) },
      ];

  return (
    <View style={[frame, style]}>
      {clip.posterUrl ? (
        <>
          <PosterImage url={clip.posterUrl} blurRadius={24} />
          <View style={styles.shade} />
          <PosterImage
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
          ref={surface}
          url={resolveUrl(playback.url)}
          startMs={playback.positionMs}
          wantsToPlay={playback.wantsToPlay}
          speed={speed}
          onEvent={dispatch}
          onDuration={setDurationMs}
        />
      )}
      {playback.phase === 'failed' ? (
        <PlaybackFailure onRetry={play} />
      ) : (
        <Pressable
          role='button'
          aria-label={`${wantsToPlay ? 'Pause' : 'Play'} ${label}`}
          disabled={!clip.playbackUrl}
          onPress={wantsToPlay ? () => dispatch({ type: 'pause' }) : play}
          style={({ pressed }) => [styles.cover, pressed && styles.pressed]}
        >
          {wantsToPlay && !isPlaying && <LateSpinner />}
          {!wantsToPlay && clip.playbackUrl ? (
            <View style={styles.disc}>
              <View style={styles.playIcon}>
                <Icon name='play' size={22} color='onMedia' />
              </View>
            </View>
          ) : null}
        </Pressable>
      )}
      {playback.phase === 'poster' && clip.durationSec ? (
        <LengthTag seconds={clip.durationSec} />
      ) : null}
      {isActive && (
        <>
          <View style={styles.tools}>
            <PlayerTool label={`Speed ${speed}×`} onPress={changeSpeed}>
              <AppText variant='caption' color='onMedia' style={styles.digits}>
                {speed}×
              </AppText>
            </PlayerTool>
            <PlayerTool
              label='Full screen'
              onPress={() => surface.current?.enterFullScreen()}
            >
              <Icon name='expand' size={14} color='onMedia' />
            </PlayerTool>
          </View>
          <SeekBar
            positionMs={playback.positionMs}
            durationMs={durationMs}
            onSeek={seek}
          />
        </>
      )}
    </View>
  );
}
