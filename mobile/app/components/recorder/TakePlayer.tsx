import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/useLook';
import { clipThumbnailUri, useLocalClipUri } from '../../../hooks/useOutbox';
import type { RecorderTake } from '../../../hooks/useTakeSession';
import { reviewStyles } from '../../../styles/RecorderScreenStyles';
import { ClipPlayer } from '../player/ClipPlayer';

export function TakePlayer({
  take: { id, clip },
  autoPlay,
}: {
  take: RecorderTake;
  autoPlay: boolean;
}): ReactElement {
  const styles = useThemedStyles(reviewStyles);
  const playbackUrl = useLocalClipUri(clip);
  return (
    <View style={styles.player}>
      {!!playbackUrl && (
        <ClipPlayer
          fill
          autoPlay={autoPlay}
          label='your video'
          clip={{
            id,
            playbackUrl,
            posterUrl: clipThumbnailUri(clip),
            durationSec: clip.durationSec,
          }}
        />
      )}
    </View>
  );
}
