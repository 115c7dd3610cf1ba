import { formatClock } from '@voicemail/contract';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';
import type { PlayableClip } from './playableClip';
import { FILMSTRIP_HEIGHT, playerStyles } from './playerStyles';

const NARROWEST_CELL = 48;
/** Until the picture comes, the times alone hold its place. */
const NOT_MADE_YET = { url: null, frames: 12, columns: 1 };

interface FilmstripProps {
  clip: PlayableClip;
  onJump(positionMs: number): void;
}

/** As many of the video's evenly spaced frames as fit in one row. */
export function Filmstrip({ clip, onJump }: FilmstripProps): ReactElement {
  const styles = useThemedStyles(playerStyles);
  const [rowWidth, setRowWidth] = useState(0);
  const { url, frames, columns } = clip.filmstrip ?? NOT_MADE_YET;
  const cells = Math.min(frames, Math.floor(rowWidth / NARROWEST_CELL));
  const cellWidth = rowWidth / cells;
  // A frame covers its cell, and the rest of the grid hangs outside it.
  const shape = (clip.width ?? 1) / (clip.height ?? 1);
  const width = Math.max(cellWidth, FILMSTRIP_HEIGHT * shape);
  const height = width / shape;

  function cell(_: unknown, index: number): ReactElement {
    const frame = Math.floor(((index + 0.5) * frames) / cells);
    const seconds = ((frame + 0.5) / frames) * (clip.durationSec ?? 0);
    const time = formatClock(Math.floor(seconds));
    return (
      <Pressable
        key={frame}
        role='button'
        aria-label={`Jump to ${time}`}
        onPress={() => onJump(seconds * 1000)}
        style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
      >
        {url ? (
          <View
            style={{
              position: 'absolute',
              width: width * columns,
              height: height * Math.ceil(frames / columns),
              left: (cellWidth - width) / 2 - width * (frame % columns),
              top:
                (FILMSTRIP_HEIGHT - height) / 2 -
                height * Math.floor(frame / columns),
            }}
          >
            <Picture url={url} />
          </View>
        ) : null}
        <AppText
          variant='caption'
          color='onMedia'
          centered
          maxFontSizeMultiplier={1.3}
          style={[styles.digits, styles.cellTime]}
        >
          {time}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View
      testID='filmstrip'
      style={styles.filmstrip}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {Array.from({ length: cells }, cell)}
    </View>
  );
}
