import type { ReactElement } from 'react';
import {
  type CameraProblem,
  useCameraSettings,
} from '../../../hooks/recorder/useCameraSettings';
import type { OutsideClips } from '../../../hooks/recorder/useOutsideClips';
import type { Destination } from '../../../hooks/recorder/useSendBlock';
import type { Stage } from '../../../hooks/recorder/useRecorderSession';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { EmptyView, LoadingView } from '../common/StateViews';
import { CAMERA_PROBLEMS } from './cameraProblems';
import { RecorderFrame } from './RecorderFrame';

interface CameraProblemViewProps {
  problem: CameraProblem;
  stage: Stage;
  destination: Destination;
  outside: OutsideClips;
  onRetry: () => void;
  onClose: () => void;
}

export function CameraProblemView({
  problem,
  stage,
  outside: { pick, takeSample },
  onRetry,
  ...frame
}: CameraProblemViewProps): ReactElement {
  const settings = useCameraSettings(problem);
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
        {takeSample && (
          <Button icon='film' label='Use a sample clip' onPress={takeSample} />
        )}
        {settings?.open && (
          <Button icon='cog' label='Open Settings' onPress={settings.open} />
        )}
        {mayPass && (
          <Button
            variant={takeSample || settings?.open ? 'secondary' : 'primary'}
            icon='refresh'
            label='Try again'
            onPress={onRetry}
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
