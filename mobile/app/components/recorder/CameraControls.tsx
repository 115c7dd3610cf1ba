import { LIMITS } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCountdown } from '../../../hooks/recorder/useCountdown';
import { useThemedStyles } from '../../../hooks/common/useLook';
import type { Destination } from '../../../hooks/recorder/useSendBlock';
import type {
  CameraFeed,
  Stage,
} from '../../../hooks/recorder/useRecorderSession';
import { cameraStyles } from '../../../styles/RecorderScreenStyles';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { RoundButton } from '../common/RoundButton';
import { BriefCard } from './BriefCard';
import { CountdownClock } from './CountdownClock';
import { Shutter } from './Shutter';

/** A null handler means that the device or the user has no such thing. */
interface CameraControlsProps {
  stage: Stage;
  destination: Destination;
  camera: CameraFeed<unknown>['status']['phase'];
  torch: { isOn: boolean; set: (isOn: boolean) => void } | null;
  onFlip: (() => void) | null;
  onPick: (() => unknown) | null;
  onStart: () => unknown;
  onStop: () => void;
  onClose: () => void;
}

function hintFor(
  { stage, camera }: CameraControlsProps,
  isEnding: boolean,
  hasRun: boolean
): string | null {
  if (stage.name === 'importing') return 'Preparing your video…';
  if (stage.name !== 'filming') {
    if (camera === 'ready') return 'Tap to record, up to 5 minutes';
    return camera === 'asking'
      ? 'Waiting for you to allow the camera and microphone. Your browser is asking, near this page’s address.'
      : 'Starting the camera…';
  }
  if (stage.startedAt === null && hasRun) return 'Saving…';
  return isEnding ? 'Almost out of time. Your video will be kept.' : null;
}

function StatusLine({
  stage,
  hint,
}: {
  stage: Stage;
  hint: string | null;
}): ReactElement | null {
  const styles = useThemedStyles(cameraStyles);
  if (stage.name === 'framing' && stage.failure) {
    return <Notice tone='danger' message={stage.failure} />;
  }
  if (hint) {
    return (
      <View role='status' style={styles.tag}>
        <AppText variant='label' color='onMedia' centered>
          {hint}
        </AppText>
      </View>
    );
  }
  return stage.name === 'filming' && stage.isSilent ? (
    <Notice
      tone='warning'
      icon='microphone-slash'
      message='No sound. Your microphone may be muted.'
    />
  ) : null;
}

export function CameraControls(props: CameraControlsProps): ReactElement {
  const { stage, destination, camera, torch, onFlip, onPick, onStart } = props;
  const styles = useThemedStyles(cameraStyles);
  const countdown = useCountdown(stage);
  const secondsUsed = LIMITS.clipSeconds - countdown.secondsLeft;
  const isFilming = stage.name === 'filming';
  const isFree = stage.name === 'framing';
  // The second half of a double tap must not end the recording.
  const canStop = isFilming && stage.startedAt !== null && secondsUsed > 0;
  const hint = hintFor(props, countdown.isEnding, secondsUsed > 0);

  return (
    <View style={styles.controls}>
      <View style={styles.topBar}>
        <View style={styles.corner}>
          {!isFilming && (
            <RoundButton
              variant='onMedia'
              icon='times'
              label='Close camera'
              onPress={props.onClose}
            />
          )}
        </View>
        <CountdownClock {...countdown} isFilming={isFilming} />
        <View style={styles.corner}>
          {torch && (
            <RoundButton
              variant='onMedia'
              icon='bolt'
              label='Flashlight'
              selected={torch.isOn}
              onPress={() => torch.set(!torch.isOn)}
            />
          )}
        </View>
      </View>

      <View style={styles.middle}>
        <BriefCard destination={destination} isFilming={isFilming} />
        <StatusLine {...{ stage, hint }} />
      </View>

      <View aria-hidden style={[styles.track, !isFilming && { opacity: 0 }]}>
        <View
          style={[
            styles.used,
            { width: `${(100 * secondsUsed) / LIMITS.clipSeconds}%` },
          ]}
        />
      </View>

      <View style={styles.bottomBar}>
        <View style={styles.beside}>
          {onPick && !isFilming && (
            <RoundButton
              variant='onMedia'
              size={56}
              icon='picture-o'
              label='Choose from gallery'
              disabled={!isFree}
              onPress={onPick}
            />
          )}
        </View>
        <Shutter
          isFilming={isFilming}
          disabled={isFilming ? !canStop : !isFree || camera !== 'ready'}
          onPress={isFilming ? props.onStop : onStart}
        />
        <View style={styles.beside}>
          {onFlip && (
            <RoundButton
              variant='onMedia'
              size={56}
              icon='refresh'
              label='Flip camera'
              // On a phone, a flip ends the recording and can lose it.
              disabled={!isFree}
              onPress={onFlip}
            />
          )}
        </View>
      </View>
    </View>
  );
}
