import type { Role, ThreadsQuery } from '@voicemail/contract';

export type ThreadListFilter = Omit<ThreadsQuery, 'cursor'> & { role?: Role };

/**
 * Each account has a cache of its own, so no key names the user. A paged list
 * is an infinite query whose pages are the API's own, the first one first.
 */
export const queryKeys = {
  serverInfo: ['serverInfo'],
  me: ['me'],
  ownCompany: ['ownCompany'],
  subscription: ['subscription'],
  greetings: ['greetings'],
  inboxSummary: ['inboxSummary'],
  directories: ['directory'],
  directory: (search: string) => ['directory', search] as const,
  companyPages: ['companyPage'],
  companyPage: (slug: string) => ['companyPage', slug] as const,
  companyPreview: (slug: string) => ['companyPreview', slug] as const,
  threadLists: ['threadList'],
  threadList: (filter: ThreadListFilter) => ['threadList', filter] as const,
  threads: ['thread'],
  thread: (threadId: string) => ['thread', threadId] as const,
  histories: ['messages'],
  messages: (threadId: string) => ['messages', threadId] as const,
  /** What was read here that the server hasn't heard of. Nothing fetches it. */
  readMarks: ['readMarks'],
} as const;
