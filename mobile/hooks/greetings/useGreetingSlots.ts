import { useMutation, useMutationState } from '@tanstack/react-query';
import type { Greeting } from '@voicemail/contract';
import { useState } from 'react';
import { queryKeys } from '../../services/api/queryKeys';
import {
  arrangeSlots,
  type GreetingSlots,
  isGreetingSend,
  withGreetingAt,
} from '../../services/greetings/slots';
import { tell } from '../../utils/confirm';
import { describeFailure, isRefusal } from '../../utils/failures';
import { haptics } from '../../utils/haptics';
import { useOutboxActions, useSends } from '../outbox/useOutbox';
import { useSession } from '../account/useSession';

export type { FilledSlot, GreetingSlots } from '../../services/greetings/slots';

interface Move {
  id: string;
  position: number;
}

export interface GreetingBoard extends GreetingSlots {
  /** Shows at once, and is taken back if the server doesn't agree. */
  move: (id: string, position: number) => void;
  /** Rises each time that a move is taken back. */
  rollbacks: number;
  remove: (id: string) => void;
}

const MOVE_KEY = ['moveGreeting'];

/** The holder's greetings with their queued sends, and the ways to arrange them. */
export function useGreetingSlots(saved: Greeting[]): GreetingBoard {
  const { api, queryClient } = useSession();
  const outbox = useOutboxActions();
  const sends = useSends(isGreetingSend);
  const [rollbacks, setRollbacks] = useState(0);

  function showSaved(change: (greetings: Greeting[]) => Greeting[]): void {
    const queryKey = queryKeys.greetings;
    queryClient.setQueryData<Greeting[]>(queryKey, old => old && change(old));
    // This also drops a fetch that began before the change.
    void queryClient.invalidateQueries({ queryKey });
  }

  function report(title: string, error: unknown): void {
    haptics.failure();
    void queryClient.invalidateQueries({ queryKey: queryKeys.greetings });
    void tell({ title, message: describeFailure(error) });
  }

  const { mutate: move } = useMutation({
    mutationKey: MOVE_KEY,
    // One at a time, so that the server sees quick moves in their order.
    scope: { id: 'moveGreeting' },
    mutationFn: ({ id, position }: Move) =>
      api.updateGreeting(id, { position }),
    onSuccess: (_greeting, { id, position }) =>
      showSaved(greetings => withGreetingAt(greetings, id, position)),
    onError: error => {
      setRollbacks(count => count + 1);
      report("Couldn't save the new order", error);
    },
  });

  // Laid over the saved list and never written into it, so a refetch can't
  // undo a move that is on its way, and a refused one needs no undoing.
  const unsavedMoves = useMutationState({
    filters: { mutationKey: MOVE_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as Move,
  });
  const slots = arrangeSlots(
    unsavedMoves.reduce(
      (greetings, { id, position }) => withGreetingAt(greetings, id, position),
      saved
    ),
    sends
  );

  const { mutate: remove } = useMutation({
    mutationFn: (id: string) =>
      api.deleteGreeting(id).catch((error: unknown) => {
        if (!isRefusal(error, 'not_found')) throw error;
      }),
    onSuccess: (_nothing, id) => {
      for (const { id: sendId, target } of sends) {
        if (target.kind === 'replacement' && target.greetingId === id) {
          void outbox.cancel(sendId);
        }
      }
      showSaved(greetings => greetings.filter(greeting => greeting.id !== id));
    },
    onError: error => report("Couldn't delete the greeting", error),
  });

  return {
    ...slots,
    move: (id, position) => move({ id, position }),
    rollbacks,
    remove,
  };
}
