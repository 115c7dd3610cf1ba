import type { SendPurpose } from '@voicemail/contract';
import type { ReactElement } from 'react';
import {
  type SendOutlook,
  useGreetingOutlook,
  useNewThreadOutlook,
  useReplyOutlook,
} from '../../../hooks/recorder/useSendBlock';

interface OutlookProps<Purpose> {
  purpose: Purpose;
  children: (outlook: SendOutlook) => ReactElement;
}

/** Each purpose asks the server different things, and so needs hooks of its own. */
export function WithSendOutlook({
  purpose,
  children,
}: OutlookProps<SendPurpose>): ReactElement {
  switch (purpose.purpose) {
    case 'thread':
      return <ForNewThread purpose={purpose}>{children}</ForNewThread>;
    case 'reply':
      return <ForReply purpose={purpose}>{children}</ForReply>;
    default:
      return <ForGreeting purpose={purpose}>{children}</ForGreeting>;
  }
}

function ForNewThread(
  props: OutlookProps<SendPurpose<'thread'>>
): ReactElement {
  return props.children(useNewThreadOutlook(props.purpose));
}

function ForReply(props: OutlookProps<SendPurpose<'reply'>>): ReactElement {
  return props.children(useReplyOutlook(props.purpose));
}

function ForGreeting(
  props: OutlookProps<SendPurpose<'greeting' | 'replacement'>>
): ReactElement {
  return props.children(useGreetingOutlook(props.purpose));
}
