import { formatClock } from '@voicemail/contract';
import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { AppText } from '../common/AppText';
import { playerStyles } from './playerStyles';

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  onSeek(positionMs: number): void;
  onStep(direction: 1 | -1): void;
}

export function SeekBar({
  positionMs,
  durationMs,
  onSeek,
  onStep,
}: SeekBarProps): ReactElement {
  const styles = useThemedStyles(playerStyles);
  const track = useRef({ x: 0, width: 1 });
  const areaPageX = useRef(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);

  const within = (ms: number): number => Math.min(durationMs, Math.max(0, ms));
  const shownMs = within(draggedMs ?? positionMs);
  const played = `${durationMs ? (100 * shownMs) / durationMs : 0}%` as const;
  const elapsed = formatClock(Math.floor(shownMs / 1000));
  const length = formatClock(durationMs / 1000);

  function touchedMs({ nativeEvent }: GestureResponderEvent): number {
    const { x, width } = track.current;
    const along = (nativeEvent.pageX - areaPageX.current - x) / width;
    return within(along * durationMs);
  }

  return (
    <View
      accessible
      focusable
      // iOS gives role='slider' no trait, so VoiceOver could not move it.
      accessibilityRole='adjustable'
      aria-label='Position'
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.floor(shownMs / 1000)}
      aria-valuetext={`${elapsed} of ${length}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        const { pageX, locationX } = event.nativeEvent;
        areaPageX.current = pageX - locationX;
        setDraggedMs(touchedMs(event));
      }}
      onResponderMove={event => setDraggedMs(touchedMs(event))}
      onResponderRelease={event => {
        onSeek(touchedMs(event));
        setDraggedMs(null);
      }}
      onResponderTerminate={() => setDraggedMs(null)}
      style={styles.seekArea}
    >
      <View style={styles.seekStrip}>
        <AppText variant='caption' color='onMedia' style={styles.digits}>
          {elapsed}
        </AppText>
        <View
          style={styles.track}
          onLayout={({ nativeEvent }) => (track.current = nativeEvent.layout)}
        >
          <View style={styles.trackRest} />
          <View style={[styles.trackPlayed, { width: played }]} />
          <View style={[styles.thumb, { left: played }]} />
        </View>
        <AppText variant='caption' color='onMedia' style={styles.digits}>
          {length}
        </AppText>
      </View>
    </View>
  );
}
