import { readMessageText, tidyMessage } from '@voicemail/contract';
import { useEffect, useRef, useState } from 'react';
import { loadDraft, saveDraft } from '../../services/threads/drafts';
import { useOutboxActions } from '../outbox/useOutbox';
import { useSession } from '../account/useSession';

export interface ReplyDraft {
  text: string;
  canSend: boolean;
  /** Why the text can't go, once there is any. */
  problem: string | null;
  change(text: string): void;
  send(): Promise<void>;
}

const NOT_STORED =
  "Couldn't save this message on the device. Free some space and try again.";

export function useReplyDraft(threadId: string): ReplyDraft {
  const { accountKey } = useSession();
  const outbox = useOutboxActions();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string | null>(null);
  // Ahead of `text` between renders, so that a double tap sends once.
  const current = useRef<string | null>(null);

  function show(next: string): void {
    current.current = next;
    setText(next);
  }

  function store(): void {
    // The text stays in its box, so a draft that can't be saved loses nothing.
    saveDraft(accountKey, threadId, current.current ?? '').catch(() => {});
  }

  useEffect(() => {
    void loadDraft(accountKey, threadId).then(saved => {
      if (current.current === null) show(saved);
    });
  }, [accountKey, threadId]);

  const { problem } = readMessageText(text);
  return {
    text,
    canSend: problem === undefined,
    problem: (tidyMessage(text) && problem) || failure,
    change(next) {
      show(next);
      setFailure(null);
      store();
    },
    async send() {
      const { value } = readMessageText(current.current ?? '');
      if (value === undefined) return;
      show('');
      try {
        await outbox.send({ target: { kind: 'reply', threadId }, text: value });
      } catch {
        show(value + current.current);
        setFailure(NOT_STORED);
      }
      store();
    },
  };
}
