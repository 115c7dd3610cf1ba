import {
  useConversations,
  type ConversationList,
} from '../threads/useConversations';

/** The user's threads and unsent videos as a customer of one company. */
export function useCompanyThreads(
  companyId: string | undefined
): ConversationList {
  return useConversations({ companyId }, companyId !== undefined);
}
