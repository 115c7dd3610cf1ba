import { readMessageText, tidyMessage } from '@voicemail/contract';
import { useRef, useState } from 'react';
import type { OutboxItem } from '../services/outbox/types';
import { describeTakeFailure } from '../services/recorder/failures';
import type { RecorderTake } from '../services/recorder/types';
import { haptics } from '../utils/haptics';
import { useOutboxActions } from './useOutbox';

export interface TakeSending {
  noteProblem: string | undefined;
  isSending: boolean;
  failure: string | null;
  send: () => Promise<void>;
}

export function useSendTake(
  { id, draft }: RecorderTake,
  onSent: (item: OutboxItem) => void
): TakeSending {
  const outbox = useOutboxActions();
  // State alone would let in a second tap that comes before the next render.
  const wasTapped = useRef(false);
  const [isSending, setSending] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const note = tidyMessage(draft.note) ? readMessageText(draft.note) : null;

  async function send(): Promise<void> {
    if (note?.problem) return haptics.failure();
    if (wasTapped.current) return;
    wasTapped.current = true;
    setSending(true);
    try {
      const { target } = draft.destination;
      onSent(await outbox.send({ target, takeId: id, text: note?.value }));
      haptics.success();
    } catch (error) {
      wasTapped.current = false;
      setSending(false);
      setFailure(describeTakeFailure(error));
    }
  }

  return { noteProblem: note?.problem, isSending, failure, send };
}
