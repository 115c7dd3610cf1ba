import type { Greeting } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/useLook';
import { themed } from '../../../styles/themed';
import { Notice } from '../common/Notice';
import { ClipPlayer } from '../player/ClipPlayer';
import { frameShape } from '../player/playableClip';

/** Leaves room for the prompt under a portrait video, on a small phone too. */
const MOST_OF_THE_WINDOW = 0.42;

interface GreetingStageProps {
  greeting: Greeting;
  label: string;
  autoPlay?: boolean;
  /** Fetches the greetings again, for when this one's URLs have expired. */
  reload: () => Promise<Greeting[] | undefined>;
}

/** A greeting's player, and what it asks the customer to film. */
export function GreetingStage({
  greeting: { id, video, prompt },
  label,
  autoPlay,
  reload,
}: GreetingStageProps): ReactElement {
  const { size, space } = useLook();
  const styles = useThemedStyles(stageStyles);
  const window = useWindowDimensions();
  const width = Math.min(window.width, size.column) - 2 * space.lg;
  const height = Math.min(
    width / frameShape(video, 0),
    window.height * MOST_OF_THE_WINDOW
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
