import type * as Contract from '@voicemail/contract';
import { isRefusal } from '../../utils/failures';
import { createRequester, type Credentials } from './http';

type Page<Item> = Promise<Contract.Page<Item>>;
/** A call that names a video is answered with `Waiting` until it is ready. */
type OrWaiting<Row> = Promise<Row | Contract.Waiting>;

/** Every call throws a `Refusal`, or `Unreachable` when there is no verdict. */
export interface Api {
  signOut(): Promise<void>;
  getMe(): Promise<Contract.User>;
  updateMe(body: Contract.UpdateUserBody): Promise<Contract.User>;
  deleteMe(): Promise<void>;
  registerDevice(body: Contract.RegisterDeviceBody): Promise<void>;

  getOwnCompany(): Promise<Contract.Company | null>;
  saveOwnCompany(body: Contract.SaveCompanyBody): Promise<Contract.Company>;
  putLogo(image: Blob | ArrayBuffer): Promise<Contract.Company>;
  deleteLogo(): Promise<Contract.Company>;
  getSubscription(): Promise<Contract.Subscription | null>;
  choosePlan(body: Contract.ChoosePlanBody): Promise<Contract.Subscription>;
  updateSubscription(
    body: Contract.UpdateSubscriptionBody
  ): Promise<Contract.Subscription>;

  listCompanies(query: Contract.DirectoryQuery): Page<Contract.Listing>;
  getCompanyPage(slug: string): Promise<Contract.CompanyPage>;

  declareVideo(
    body: Contract.DeclareVideoBody
  ): Promise<Contract.DeclaredVideo>;
  resumeVideo(id: string): Promise<Contract.DeclaredVideo>;
  completeVideo(id: string): Promise<Contract.Video>;
  deleteVideo(id: string): Promise<void>;

  listGreetings(): Page<Contract.Greeting>;
  createGreeting(
    body: Contract.CreateGreetingBody
  ): OrWaiting<Contract.Greeting>;
  updateGreeting(
    id: string,
    body: Contract.UpdateGreetingBody
  ): OrWaiting<Contract.Greeting>;
  deleteGreeting(id: string): Promise<void>;

  listThreads(query: Contract.ThreadsQuery): Page<Contract.Thread>;
  getThread(id: string): Promise<Contract.Thread>;
  startThread(body: Contract.StartThreadBody): OrWaiting<Contract.Thread>;
  updateThread(
    id: string,
    body: Contract.UpdateThreadBody
  ): Promise<Contract.Thread>;
  listMessages(
    threadId: string,
    query?: { beforeSeq?: number }
  ): Page<Contract.Message>;
  sendMessage(
    threadId: string,
    body: Contract.SendMessageBody
  ): OrWaiting<Contract.Message>;
  getInboxSummary(): Promise<Contract.InboxSummary>;
  listUnreadMessages(): Page<Contract.UnreadMessage>;
  /** Those of the threads whose other party's account has been erased. */
  findErasedThreads(threadIds: string[]): Promise<{ threadIds: string[] }>;

  reportThread(id: string, reason: string): Promise<void>;
  reportCompany(slug: string, reason: string): Promise<void>;
}

export function isWaiting(reply: object): reply is Contract.Waiting {
  return 'waitingFor' in reply;
}

export function nullIfMissing(error: unknown): null {
  if (isRefusal(error, 'not_found')) return null;
  throw error;
}

/** Keeps each value, which may come from a link, inside its own path segment. */
function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

export function createApi(credentials: Credentials): Api {
  const send = createRequester(credentials);
  const get = <Reply>(url: string, params?: object): Promise<Reply> =>
    send({ url, params });
  const verb =
    (method: string) =>
    <Reply>(url: string, data?: object): Promise<Reply> =>
      send({ method, url, data });
  const post = verb('POST');
  const put = verb('PUT');
  const patch = verb('PATCH');
  const remove = verb('DELETE');

  return {
    signOut: () => remove('/auth/session'),
    getMe: () => get('/me'),
    updateMe: body => put('/me', body),
    deleteMe: () => remove('/me'),
    registerDevice: body => post('/devices', body),

    getOwnCompany: () =>
      get<Contract.Company>('/me/company').catch(nullIfMissing),
    saveOwnCompany: body => put('/me/company', body),
    putLogo: image =>
      send({
        method: 'PUT',
        url: '/me/company/logo',
        data: image,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: 120_000,
      }),
    deleteLogo: () => remove('/me/company/logo'),
    getSubscription: () =>
      get<Contract.Subscription>('/me/company/subscription').catch(
        nullIfMissing
      ),
    choosePlan: body => post('/me/company/subscription', body),
    updateSubscription: body => patch('/me/company/subscription', body),

    listCompanies: query => get('/companies', query),
    getCompanyPage: slug => get(path`/companies/${slug}`),

    declareVideo: body => post('/videos', body),
    resumeVideo: id => post(path`/videos/${id}/resume`),
    completeVideo: id => post(path`/videos/${id}/complete`),
    deleteVideo: id => remove(path`/videos/${id}`),

    listGreetings: () => get('/greetings'),
    createGreeting: body => post('/greetings', body),
    updateGreeting: (id, body) => patch(path`/greetings/${id}`, body),
    deleteGreeting: id => remove(path`/greetings/${id}`),

    listThreads: query => get('/threads', query),
    getThread: id => get(path`/threads/${id}`),
    startThread: body => post('/threads', body),
    updateThread: (id, body) => patch(path`/threads/${id}`, body),
    listMessages: (id, query) => get(path`/threads/${id}/messages`, query),
    sendMessage: (id, body) => post(path`/threads/${id}/messages`, body),
    getInboxSummary: () => get('/me/inbox'),
    listUnreadMessages: () => get('/me/unread'),
    findErasedThreads: threadIds => post('/me/inbox/erased', { threadIds }),

    reportThread: (id, reason) => post(path`/threads/${id}/report`, { reason }),
    reportCompany: (slug, reason) =>
      post(path`/companies/${slug}/report`, { reason }),
  };
}
