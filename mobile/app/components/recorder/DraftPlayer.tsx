import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import {
  clipThumbnailUri,
  useLocalClipUri,
} from '../../../hooks/outbox/useOutbox';
import type { VideoLabel } from '../../../hooks/player/saveVideo';
import type { RecorderDraft } from '../../../hooks/recorder/useRecorderSession';
import { reviewStyles } from '../../../styles/RecorderScreenStyles';
import { ClipPlayer } from '../player/ClipPlayer';

export function DraftPlayer({
  draft: { id, clip },
  autoPlay,
  saveAs,
}: {
  draft: RecorderDraft;
  autoPlay: boolean;
  saveAs: VideoLabel | null;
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
          saveAs={saveAs ? { ...saveAs, clip } : undefined}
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
