import { useSessionControl } from '../../store/session';
import { useServerInfo } from '../common/useServerInfo';
import { useSession } from './useSession';
import { useUpdateUser } from './useUpdateUser';

export interface MailSetting {
  /** Null for an account that has yet to sign in with a verified address. */
  address: string | null;
  isOn: boolean;
  turn: (on: boolean) => void;
  error: unknown;
  signInAgain: () => void;
}

/** Null when the server sends no mail. */
export function useMailSetting(): MailSetting | null {
  const { email, emailNotices } = useSession().user;
  const { leave } = useSessionControl();
  const { mutate, isPending, variables, error } = useUpdateUser();
  if (!useServerInfo().data?.mailOn) return null;
  return {
    address: email,
    isOn: (isPending ? variables.emailNotices : undefined) ?? emailNotices,
    turn: on => mutate({ emailNotices: on }),
    error,
    signInAgain: () => leave('renewing'),
  };
}
