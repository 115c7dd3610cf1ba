import { useServerInfo } from '../common/useServerInfo';
import { useSession } from './useSession';

/** Where the user is told of unread messages, or null if no mail will come. */
export function useNoticeAddress(): string | null {
  const { email, emailNotices } = useSession().user;
  const isMailOn = useServerInfo().data?.mailOn;
  return isMailOn && emailNotices ? email : null;
}
