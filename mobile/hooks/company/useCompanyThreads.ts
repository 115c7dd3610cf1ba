import {
  useConversations,
  type Conversations,
} from '../threads/useConversations';

/** The user's threads and unsent videos as a customer of one company. */
export function useCompanyThreads(
  companyId: string | undefined
): Conversations {
  return useConversations({ companyId }, companyId !== undefined);
}
