import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import {
  clipThumbnailUri,
  useLocalClipUri,
} from '../../../hooks/outbox/useOutbox';
import type { RecorderDraft } from '../../../hooks/recorder/useRecorderSession';
import { reviewStyles } from '../../../styles/RecorderScreenStyles';
import { ClipPlayer } from '../player/ClipPlayer';

export function DraftPlayer({
  take: { id, clip },
  autoPlay,
}: {
  take: RecorderDraft;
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
