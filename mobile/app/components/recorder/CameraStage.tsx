import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCameraFeed } from '../../../hooks/useCameraFeed';
import { useThemedStyles } from '../../../hooks/useLook';
import { useOutsideClips } from '../../../hooks/useOutsideClips';
import { useScreenAwake } from '../../../hooks/useScreenAwake';
import type { Destination } from '../../../hooks/useSendBlock';
import type { Stage, TakeSession } from '../../../hooks/useTakeSession';
import { cameraStyles } from '../../../styles/RecorderScreenStyles';
import { Spinner } from '../common/Spinner';
import { CameraControls } from './CameraControls';
import { CameraProblemView } from './CameraProblemView';
import { Viewfinder } from './Viewfinder';

interface CameraStageProps {
  stage: Stage;
  session: TakeSession;
  destination: Destination;
  onClose: () => void;
}

/** Frees the camera when another screen covers it, once its recording is safe. */
export function CameraStage(props: CameraStageProps): ReactElement | null {
  const isFocused = useIsFocused();
  const { stage, session } = props;
  useEffect(() => {
    if (!isFocused) session.stop('interrupted');
  }, [isFocused, session]);
  return isFocused || stage.name === 'filming' ? (
    <LiveCamera {...props} />
  ) : null;
}

function LiveCamera({
  stage,
  session,
  destination,
  onClose,
}: CameraStageProps): ReactElement {
  const styles = useThemedStyles(cameraStyles);
  const insets = useSafeAreaInsets();
  // A business speaks to the camera; a customer points it at the problem.
  const [isFront, setFront] = useState(destination.isFromHolder);
  const [torch, setTorch] = useState(false);
  const feed = useCameraFeed(isFront ? 'front' : 'back', torch);
  const outside = useOutsideClips(session, destination);
  const { status } = feed;
  const isFilming = stage.name === 'filming';
  useScreenAwake(isFilming);

  if (status.phase === 'failed' && !isFilming) {
    return (
      <CameraProblemView
        {...{ stage, destination, outside, onClose }}
        problem={status.problem}
        onRetry={feed.retry}
      />
    );
  }

  function flip(): void {
    // iOS would leave the switch on with the light off.
    setTorch(false);
    setFront(!isFront);
  }

  const camcorder = status.phase === 'ready' ? status.camcorder : null;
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
      {!feed.picture && (
        <View style={styles.waiting}>
          <Spinner large color='onMedia' label='Starting the camera' />
        </View>
      )}
      <CameraControls
        {...{ stage, destination, onClose }}
        torch={feed.hasTorch ? { isOn: torch, set: setTorch } : null}
        onFlip={feed.canFlip ? flip : null}
        onPick={outside.pick}
        onStart={camcorder && (() => session.film(camcorder, destination))}
        onStop={() => session.stop('stopped')}
      />
    </View>
  );
}
