import type { ReactElement } from 'react';
import type { OutsideClips } from '../../../hooks/recorder/useOutsideClips';
import type { Destination } from '../../../hooks/recorder/useSendBlock';
import type {
  CameraFeed,
  CameraProblem,
  Stage,
} from '../../../hooks/recorder/useRecorderSession';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { EmptyView, LoadingView } from '../common/StateViews';
import { RecorderFrame } from './RecorderFrame';

const CAMERA_PROBLEMS: Record<
  CameraProblem,
  { icon: IconName; title: string; hint: string }
> = {
  cameraDenied: {
    icon: 'video-camera',
    title: 'Camera access is off',
    hint: 'The camera is used only on this screen, to record your video.',
  },
  microphoneDenied: {
    icon: 'microphone-slash',
    title: 'Microphone access is off',
    hint: 'The microphone is used only on this screen, so that your video has sound.',
  },
  noCamera: {
    icon: 'video-camera',
    title: 'No camera found',
    hint: 'Connect a camera, or sign in on a phone to record there.',
  },
  noMicrophone: {
    icon: 'microphone-slash',
    title: 'No microphone found',
    hint: 'Connect a microphone, or sign in on a phone to record there.',
  },
  inUse: {
    icon: 'video-camera',
    title: 'The camera is in use',
    hint: 'End your call, or close the other app that is using it. Then try again.',
  },
  insecureOrigin: {
    icon: 'unlock-alt',
    title: 'This page is not secure',
    hint: 'Browsers allow the camera only at an https:// address. Open the secure link, or use the app.',
  },
  oldBrowser: {
    icon: 'globe',
    title: 'This browser can’t record video',
    hint: 'Film with your camera app, for up to 5 minutes, and the video comes back here. Or open this link in an up-to-date Safari, Chrome, Edge or Firefox.',
  },
};

interface CameraProblemViewProps {
  problem: CameraProblem;
  stage: Stage;
  destination: Destination;
  outside: OutsideClips;
  feed: CameraFeed<unknown>;
  onClose: () => void;
}

export function CameraProblemView({
  problem,
  stage,
  outside: { pick, capture, fetchSample },
  feed,
  ...frame
}: CameraProblemViewProps): ReactElement {
  const isDenied = problem === 'cameraDenied' || problem === 'microphoneDenied';
  const settings = isDenied ? feed.settings : null;
  const { icon, title, hint } = CAMERA_PROBLEMS[problem];
  const mayPass = problem !== 'insecureOrigin' && problem !== 'oldBrowser';

  if (stage.name === 'importing') {
    return (
      <RecorderFrame {...frame}>
        <LoadingView label='Preparing your video…' />
      </RecorderFrame>
    );
  }
  return (
    <RecorderFrame {...frame}>
      {stage.name === 'framing' && !!stage.failure && (
        <Notice tone='danger' message={stage.failure} />
      )}
      <EmptyView
        icon={icon}
        title={title}
        hint={settings ? `${hint} ${settings.directions}` : hint}
      >
        {problem === 'oldBrowser' && (
          <Button
            icon='video-camera'
            label='Open the camera app'
            onPress={capture}
          />
        )}
        {fetchSample && (
          <Button
            variant={problem === 'oldBrowser' ? 'secondary' : 'primary'}
            icon='film'
            label='Use a sample clip'
            onPress={fetchSample}
          />
        )}
        {settings?.open && (
          <Button icon='cog' label='Open Settings' onPress={settings.open} />
        )}
        {mayPass && (
          <Button
            variant={fetchSample || settings?.open ? 'secondary' : 'primary'}
            icon='refresh'
            label='Try again'
            onPress={feed.retry}
          />
        )}
        {pick && (
          <Button
            variant='secondary'
            icon='picture-o'
            label='Choose from gallery'
            onPress={pick}
          />
        )}
      </EmptyView>
    </RecorderFrame>
  );
}
