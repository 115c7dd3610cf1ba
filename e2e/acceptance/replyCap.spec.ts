import { randomUUID } from 'node:crypto';
import { sendText } from '../../testing/scenarios';
import { expectAccessible } from '../support/checks';
import { expect, test } from '../support/fixtures';
import { button } from '../support/locators';
import {
  bubble,
  messageBox,
  startConversation,
  typeAndSend,
} from '../support/threads';

test('acceptance 7: Single Box reply cap', async ({ product, openAs }) => {
  const { holder, caller, thread, path } = await startConversation(
    product.url,
    { plan: 'single' }
  );
  const page = await openAs(holder, path);
  await expect(page.getByText('3 replies left')).toBeVisible();
  await typeAndSend(page, 'First');
  await expect(page.getByText('2 replies left')).toBeVisible();
  await expect(bubble(page, 'First')).toContainText('Delivered');

  // Replies that are still queued count too.
  await page.context().setOffline(true);
  await typeAndSend(page, 'Second');
  await expect(page.getByText('1 reply left')).toBeVisible();
  await typeAndSend(page, 'Third');
  await expect(page.getByText('0 replies left')).toBeVisible();
  await page.context().setOffline(false);
  await expect(bubble(page, 'Third')).toContainText('Delivered');

  await sendText(caller, thread.id, 'One more question');
  await expect(bubble(page, 'One more question')).toBeVisible();
  await expect(page.getByText('0 replies left')).toBeVisible();
  await expect(messageBox(page)).toHaveCount(0);
  await expect(button(page, 'Reply with a video')).toHaveCount(0);
  await expect(button(page, 'Call (415) 555-0132')).toBeEnabled();
  await expect(button(page, 'Text customer')).toBeEnabled();
  await expectAccessible(page);

  const fourth = await holder.call('POST', `/threads/${thread.id}/messages`, {
    id: randomUUID(),
    text: 'Fourth',
  });
  expect(fourth.body.code).toBe('reply_cap');
  await button(page, 'See plans').click();
  await expect(
    page.getByRole('heading', { name: 'Plan', exact: true })
  ).toBeVisible();
});
