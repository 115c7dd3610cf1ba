import type { Greeting } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { Notice } from '../common/Notice';
import { ClipPlayer } from '../player/ClipPlayer';
import { frameShape } from '../player/playableClip';

interface GreetingStageProps {
  greeting: Greeting;
  label: string;
  autoPlay?: boolean;
  /** How much of the window's height a portrait video may take. */
  windowShare: number;
  /** Fetches the greetings again, for when this one's URLs have expired. */
  reload: () => Promise<Greeting[] | undefined>;
}

/** A greeting's player, and what it asks the customer to film. */
export function GreetingStage({
  greeting: { id, video, prompt },
  label,
  autoPlay,
  windowShare,
  reload,
}: GreetingStageProps): ReactElement {
  const { size, space } = useLook();
  const styles = useThemedStyles(stageStyles);
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.column) - 2 * space.lg;
  const height = Math.min(
    width / frameShape(video),
    window.height * windowShare
  );
  return (
    <View style={styles.stage}>
      <View style={[styles.frame, { height }]}>
        <ClipPlayer
          fill
          clip={video}
          label={label}
          autoPlay={autoPlay}
          renew={async () =>
            (await reload())?.find(fresh => fresh.id === id)?.video
          }
        />
      </View>
      {!!prompt && (
        <Notice icon='video-camera' title='What to show us' message={prompt} />
      )}
    </View>
  );
}

const stageStyles = themed(({ radius, space }) => ({
  stage: { gap: space.sm },
  frame: { overflow: 'hidden', borderRadius: radius.md },
}));
