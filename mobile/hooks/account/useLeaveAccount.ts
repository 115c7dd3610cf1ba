import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { mayArriveAnyway } from '../../services/outbox/queue';
import { deleteAccount } from '../../services/session/deleteAccount';
import type { Departure } from '../../services/session/leaveAccount';
import { useSessionControl } from '../../store/session';
import { confirm, tell } from '../../utils/confirm';
import { describeFailure } from '../../utils/failures';
import { useSends } from '../outbox/useOutbox';
import { useSession } from './useSession';
import { useDrafts } from '../recorder/useDrafts';

export interface LeaveAccount {
  signOut: () => Promise<void>;
  /** Returns to Welcome, and leaves this user signed in on other tabs. */
  switchAccount: () => void;
  deleteAccount: () => Promise<void>;
  isDeleting: boolean;
  /** The reply to a deletion was lost, and the server is being asked. */
  isInDoubt: boolean;
}

function confirmLosing(unsent: number, mayArrive: boolean): Promise<boolean> {
  const [what, it] =
    unsent === 1
      ? ["1 video or message hasn't", 'it']
      : [`${unsent} videos or messages haven't`, 'them'];
  const caveat = mayArrive
    ? ' Anything that has already reached the server may still be delivered, even if you canceled it.'
    : '';
  return confirm({
    title: 'Sign out and lose unsent work?',
    message: `${what} been sent yet. Signing out deletes ${it} from this device.${caveat}`,
    confirmLabel: 'Delete and sign out',
    cancelLabel: 'Stay signed in',
    destructive: true,
  });
}

function confirmDeletion(): Promise<boolean> {
  return confirm({
    title: 'Delete your account?',
    message:
      "Your profile, messages and videos, and any company and plan of yours, are removed from view at once and erased within 30 days. This can't be undone.",
    confirmLabel: 'Delete account',
    destructive: true,
  });
}

export function useLeaveAccount(): LeaveAccount {
  const { api } = useSession();
  const { leave } = useSessionControl();
  const sends = useSends();
  const unsent = sends.length + useDrafts().drafts.length;
  const mayArrive = sends.some(mayArriveAnyway);
  const [isInDoubt, setInDoubt] = useState(false);
  // A deletion unmounts this screen before its reply comes, so only leaving aborts.
  const [leaving] = useState(() => new AbortController());
  const { signal } = leaving;
  const deletion = useMutation({
    mutationFn: () =>
      deleteAccount(api, { signal, onDoubt: () => setInDoubt(true) }),
    onSuccess: () => leave('deleted'),
    onError: error => {
      setInDoubt(false);
      if (signal.aborted) return;
      void tell({
        title: "Your account wasn't deleted",
        message: describeFailure(error),
      });
    },
  });
  const depart = (departure: Departure): void => {
    leaving.abort();
    leave(departure);
  };
  return {
    signOut: async () => {
      if (unsent === 0 || (await confirmLosing(unsent, mayArrive)))
        depart('signedOut');
    },
    switchAccount: () => depart('switching'),
    deleteAccount: async () => {
      if (await confirmDeletion()) deletion.mutate();
    },
    isDeleting: deletion.isPending,
    isInDoubt,
  };
}
