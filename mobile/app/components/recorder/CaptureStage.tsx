import { type ReactElement, useState } from 'react';
import type {
  Destination,
  SendOutlook,
} from '../../../hooks/recorder/useSendBlock';
import { useSession } from '../../../hooks/account/useSession';
import type {
  Stage,
  RecorderSession,
} from '../../../hooks/recorder/useRecorderSession';
import { EmptyView, LoadingView, PendingView } from '../common/StateViews';
import { CameraStage } from './CameraStage';
import { GalleryStage } from './GalleryStage';
import { RecorderFrame } from './RecorderFrame';
import { RoleOffer } from './RoleOffer';
import { WaysOn } from './WaysOn';

interface CaptureStageProps {
  stage: Stage;
  session: RecorderSession;
  outlook: SendOutlook;
  prefersGallery: boolean;
  onUseCamera: () => void;
  offersRole: boolean;
  onDeclineRole: () => void;
  onRedirect: (destination: Destination) => void;
  onClose: () => void;
}

/** Everything before there is a draft: what stands in the way, then the camera. */
export function CaptureStage(props: CaptureStageProps): ReactElement {
  const { stage, session, outlook, onRedirect, onClose } = props;
  const { role } = useSession().user;
  // News that comes mid-recording must not remove the camera.
  const isBusy = stage.name === 'filming' || stage.name === 'importing';
  const [firstKnown, setFirstKnown] = useState(outlook.destination);
  if (outlook.destination && !firstKnown) setFirstKnown(outlook.destination);
  const destination = outlook.destination ?? (isBusy ? firstKnown : null);
  const block = isBusy ? null : outlook.block;
  const frame = { destination, onClose };

  if (stage.name === 'opening') {
    return (
      <RecorderFrame {...frame}>
        <LoadingView />
      </RecorderFrame>
    );
  }
  if (block) {
    return (
      <RecorderFrame {...frame}>
        <EmptyView
          icon='hand-paper-o'
          title={block.title}
          hint={block.detail}
        />
        <WaysOn ways={block.waysOn} {...{ destination, onRedirect }} />
      </RecorderFrame>
    );
  }
  if (!destination) {
    return (
      <RecorderFrame {...frame}>
        <PendingView query={outlook.query} />
      </RecorderFrame>
    );
  }
  const isWritingOut =
    role === 'holder' && destination.target.kind === 'thread';
  if (isWritingOut && props.offersRole && !isBusy) {
    return (
      <RecorderFrame {...frame}>
        <RoleOffer onDecline={props.onDeclineRole} />
      </RecorderFrame>
    );
  }
  const capture = { stage, session, destination, onClose };
  return props.prefersGallery && destination.isFromHolder ? (
    <GalleryStage {...capture} onUseCamera={props.onUseCamera} />
  ) : (
    <CameraStage {...capture} />
  );
}
