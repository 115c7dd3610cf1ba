import type { Page } from '@playwright/test';
import { companyPath, type Message } from '@voicemail/contract';
import { startFlakyProxy, type FlakyProxy } from '../../testing/flakyProxy';
import { Account, type Business } from '../../testing/scenarios';
import { test as base } from './fixtures';
import { button } from './locators';
import { recordDraft } from './recorder';

interface Fixtures {
  network: FlakyProxy;
  /** Like `openAs`, with all of the page's traffic going through `network`. */
  openBehindProxy(account: Account, path: string): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async network({ product }, provide) {
    const network = await startFlakyProxy(product.url);
    await provide(network);
    await network.close();
  },
  openBehindProxy: ({ openAs, network: { url } }, provide) =>
    provide(({ token, user }, path) =>
      openAs(new Account(url, token, user), path, { baseURL: url })
    ),
});

/** Makes each upload stop, with its connection open, after that many bytes. */
export function stallUploads(network: FlakyProxy, afterBytes: number): void {
  network.link.fault = ({ method }) =>
    method === 'PUT' ? { kind: 'swallow', afterBytes } : undefined;
}

export const pageOf = ({ company }: Business) => companyPath(company.slug);

/** From a company's page to the Recorder's preview. */
export async function filmReply(page: Page): Promise<void> {
  await button(page, 'Record Video Reply').click();
  await recordDraft(page);
}

/** The messages of every thread that the account has. */
export async function allMessages(account: Account): Promise<Message[]> {
  const messages: Message[] = [];
  for (const { id } of (await account.ok('GET', '/threads')).items) {
    messages.push(
      ...(await account.ok('GET', `/threads/${id}/messages`)).items
    );
  }
  return messages;
}

/** How many records and video chunks the browser still holds. */
export function storedEntries(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await resultOf(indexedDB.open('voicemail-clips'));
    let entries = 0;
    for (const name of ['records', 'chunks']) {
      const store = database.transaction(name).objectStore(name);
      entries += await resultOf(store.count());
    }
    database.close();
    return entries;
  });
}
