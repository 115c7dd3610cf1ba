import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCameraFeed } from '../../../hooks/recorder/useCameraFeed';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useOutsideClips } from '../../../hooks/recorder/useOutsideClips';
import { useScreenAwake } from '../../../hooks/common/useScreenAwake';
import type { Destination } from '../../../hooks/recorder/useSendBlock';
import type {
  Stage,
  RecorderSession,
} from '../../../hooks/recorder/useRecorderSession';
import { cameraStyles } from '../../../styles/RecorderScreenStyles';
import { Spinner } from '../common/Spinner';
import { CameraControls } from './CameraControls';
import { CameraProblemView } from './CameraProblemView';
import { Viewfinder } from './Viewfinder';

interface CameraStageProps {
  stage: Stage;
  session: RecorderSession;
  destination: Destination;
  onClose: () => void;
}

interface LiveCameraProps extends CameraStageProps {
  isFront: boolean;
  onFlip: () => void;
  onNothingFilmed: () => void;
}

/** Frees the camera when another screen covers it, once its recording is safe. */
export function CameraStage(props: CameraStageProps): ReactElement | null {
  const isFocused = useIsFocused();
  const { stage, session, destination } = props;
  // A business speaks to the camera; a customer points it at the problem.
  const [isFront, setFront] = useState(destination.isFromHolder);
  // After a recording that hung, iOS ignores every later one on the same view.
  const [opening, reopen] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!isFocused) session.stop('interrupted');
  }, [isFocused, session]);
  return isFocused || stage.name === 'filming' ? (
    <LiveCamera
      key={opening}
      {...props}
      isFront={isFront}
      onFlip={() => setFront(!isFront)}
      onNothingFilmed={reopen}
    />
  ) : null;
}

function LiveCamera({
  stage,
  session,
  destination,
  onClose,
  isFront,
  onFlip,
  onNothingFilmed,
}: LiveCameraProps): ReactElement {
  const styles = useThemedStyles(cameraStyles);
  const insets = useSafeAreaInsets();
  const [torch, setTorch] = useState(false);
  const isFilming = stage.name === 'filming';
  const feed = useCameraFeed(isFront ? 'front' : 'back', torch, isFilming);
  const outside = useOutsideClips(session, destination);
  const { status } = feed;
  useScreenAwake(isFilming);

  if (status.phase === 'failed' && !isFilming) {
    return (
      <CameraProblemView
        {...{ stage, destination, outside, feed, onClose }}
        problem={status.problem}
      />
    );
  }

  function flip(): void {
    // iOS would leave the switch on with the light off.
    setTorch(false);
    onFlip();
  }

  async function film(): Promise<void> {
    if (status.phase !== 'ready') return;
    await session.film(status.camcorder, destination);
    if (session.stage.name === 'framing') onNothingFilmed();
  }

  return (
    <View
      role='main'
      style={[
        styles.stage,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StatusBar style='light' />
      {feed.picture && <Viewfinder picture={feed.picture} />}
      {!feed.picture && status.phase !== 'asking' && (
        <View style={styles.waiting}>
          <Spinner large color='onMedia' />
        </View>
      )}
      <CameraControls
        {...{ stage, destination, onClose }}
        camera={status.phase}
        torch={feed.hasTorch ? { isOn: torch, set: setTorch } : null}
        onFlip={feed.canFlip ? flip : null}
        onPick={outside.pick}
        onStart={film}
        onStop={() => session.stop('stopped')}
      />
    </View>
  );
}
