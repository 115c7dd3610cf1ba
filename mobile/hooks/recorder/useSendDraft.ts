import { readMessageText, tidyMessage } from '@voicemail/contract';
import { useRef, useState } from 'react';
import type { Send } from '../../services/outbox/types';
import {
  describeDraftFailure,
  type RecorderDraft,
} from '../../services/recorder/drafts';
import { haptics } from '../../utils/haptics';
import { useOutboxActions } from '../outbox/useOutbox';

export interface DraftSending {
  noteProblem: string | undefined;
  isSending: boolean;
  failure: string | null;
  send: () => Promise<void>;
}

export function useSendDraft(
  { id, details }: RecorderDraft,
  onSent: (send: Send) => void
): DraftSending {
  const outbox = useOutboxActions();
  // State alone would let in a second tap that comes before the next render.
  const wasTapped = useRef(false);
  const [isSending, setSending] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const note = tidyMessage(details.note) ? readMessageText(details.note) : null;

  async function send(): Promise<void> {
    if (note?.problem) return haptics.failure();
    if (wasTapped.current) return;
    wasTapped.current = true;
    setSending(true);
    try {
      const { target } = details.destination;
      onSent(await outbox.send({ target, draftId: id, text: note?.value }));
      haptics.success();
    } catch (error) {
      wasTapped.current = false;
      setSending(false);
      setFailure(describeDraftFailure(error));
    }
  }

  return { noteProblem: note?.problem, isSending, failure, send };
}
