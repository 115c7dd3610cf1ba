import { openBusiness, signIn, startThread } from '../testing/scenarios';
import { expect, test } from './support/fixtures';
import { scrollList } from './support/threads';

test('a long Inbox pages to its end without mounting every row', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url);
  for (let callers = 0; callers < 14; callers += 1) {
    const caller = await signIn(product.url);
    for (let sent = 1; sent <= 5; sent += 1) {
      await startThread(caller, business, { text: `#${callers * 5 + sent}.` });
    }
  }
  const page = await openAs(business.holder);
  const rows = page.getByTestId('conversation-row');
  await expect(rows.filter({ hasText: '#70.' })).toBeVisible();
  await expect(async () => {
    await scrollList(page.getByTestId('conversations'), 1e6);
    await expect(rows.filter({ hasText: '#1.' })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  expect(await rows.count()).toBeLessThan(35);
});
