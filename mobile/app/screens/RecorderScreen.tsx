import type { SendPurpose } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import type { RecorderParams, StackScreenProps } from '../../constants/routes';
import { useRecorderExit } from '../../hooks/recorder/useRecorderExit';
import type { Destination } from '../../hooks/recorder/useSendBlock';
import { useStack } from '../../hooks/common/useStack';
import {
  purposeKey,
  useRecorderSession,
} from '../../hooks/recorder/useRecorderSession';
import { CaptureStage } from '../components/recorder/CaptureStage';
import { LeaveSheet } from '../components/recorder/LeaveSheet';
import { ReviewStage } from '../components/recorder/ReviewStage';
import { WithSendOutlook } from '../components/recorder/WithSendOutlook';

/** A link to another purpose starts afresh, so a draft never changes hands. */
export default function RecorderScreen({
  route: { params },
}: StackScreenProps<'Recorder'>): ReactElement {
  return <Recorder key={purposeKey(params)} params={params} />;
}

function Recorder({ params }: { params: RecorderParams }): ReactElement {
  const { goBack } = useStack();
  const { source, ...firstPurpose } = params;
  const [purpose, setPurpose] = useState<SendPurpose>(firstPurpose);
  const [prefersGallery, setPrefersGallery] = useState(source === 'gallery');
  const [offersRole, setOffersRole] = useState(true);
  const [stage, session] = useRecorderSession(purpose);
  const exit = useRecorderExit(stage, session);

  function redirect(destination: Destination): void {
    setPurpose(destination.purpose);
    session.amend({ destination });
  }

  const shared = { session, onRedirect: redirect, onClose: () => goBack() };
  return (
    <>
      <WithSendOutlook purpose={purpose}>
        {outlook =>
          stage.name === 'review' ? (
            <ReviewStage
              {...shared}
              draft={stage.draft}
              origin={stage.origin}
              block={outlook.block}
              onSent={exit.follow}
            />
          ) : (
            <CaptureStage
              {...shared}
              {...{ outlook, prefersGallery, offersRole }}
              // The camera stays off while a discarded draft's screen slides away.
              stage={exit.isLeaving ? { name: 'opening' } : stage}
              onUseCamera={() => setPrefersGallery(false)}
              onDeclineRole={() => setOffersRole(false)}
            />
          )
        }
      </WithSendOutlook>
      <LeaveSheet exit={exit} />
    </>
  );
}
