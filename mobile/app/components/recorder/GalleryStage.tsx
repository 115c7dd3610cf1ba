import type { ReactElement } from 'react';
import {
  useGalleryOnArrival,
  useOutsideClips,
} from '../../../hooks/recorder/useOutsideClips';
import type { Destination } from '../../../hooks/recorder/useSendBlock';
import type {
  Stage,
  RecorderSession,
} from '../../../hooks/recorder/useRecorderSession';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { EmptyView, LoadingView } from '../common/StateViews';
import { RecorderFrame } from './RecorderFrame';

interface GalleryStageProps {
  stage: Stage;
  session: RecorderSession;
  destination: Destination;
  onUseCamera: () => void;
  onClose: () => void;
}

/** Opens the gallery with no camera, and stays behind it for another try. */
export function GalleryStage({
  stage,
  session,
  onUseCamera,
  ...frame
}: GalleryStageProps): ReactElement {
  const { pick } = useOutsideClips(session, frame.destination);
  useGalleryOnArrival(() => pick?.());
  const failure = stage.name === 'framing' ? stage.failure : null;

  return (
    <RecorderFrame {...frame}>
      {!!failure && <Notice tone='danger' message={failure} />}
      {stage.name === 'importing' ? (
        <LoadingView label='Preparing your video…' />
      ) : (
        <EmptyView
          icon='picture-o'
          title='Choose a video'
          hint='It can be up to 5 minutes long.'
        >
          <Button
            icon='picture-o'
            label='Choose from gallery'
            onPress={() => pick?.()}
          />
          <Button
            variant='secondary'
            icon='video-camera'
            label='Record one instead'
            onPress={onUseCamera}
          />
        </EmptyView>
      )}
    </RecorderFrame>
  );
}
