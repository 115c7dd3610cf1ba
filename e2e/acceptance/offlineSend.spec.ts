import { openBusiness, signIn } from '../../testing/scenarios';
import { waitForAppShell } from '../support/account';
import { expectAccessible } from '../support/checks';
import { expect, test } from '../support/fixtures';
import { button } from '../support/locators';
import { expectDraftPlays, sendDraft } from '../support/recorder';
import {
  allMessages,
  filmReply,
  pageOf,
  storedEntries,
} from '../support/slowLink';
import { bubble, typeAndSend } from '../support/threads';

test('acceptance 10: Offline send', async ({ product, openAs }) => {
  const business = await openBusiness(product.url, { plan: 'single' });
  const page = await openAs(await signIn(product.url), pageOf(business));
  await expect(button(page, 'Record Video Reply')).toBeVisible();
  await waitForAppShell(page);

  await page.context().setOffline(true);
  await filmReply(page);
  await sendDraft(page, 'Dripping by the vent');
  await typeAndSend(page, 'It started Tuesday');
  const waiting = page
    .getByText('Will send when online')
    .filter({ visible: true });
  await expect(waiting).toHaveCount(2);
  await expect(
    page.getByText('Not sent yet. Keep this page open')
  ).toBeVisible();
  await expectAccessible(page);
  expect(await allMessages(business.holder)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByTestId('send-status')).toHaveCount(0);
  await expect(page.getByText('Not sent yet')).toBeHidden();
  await expect(bubble(page, 'Dripping by the vent')).toHaveCount(1);
  await expect(bubble(page, 'It started Tuesday')).toHaveCount(1);
  expect(await allMessages(business.holder)).toMatchObject([
    { text: 'Dripping by the vent', video: { status: 'ready' } },
    { text: 'It started Tuesday' },
  ]);
  await expectDraftPlays(page, /^Play/);
  expect(await storedEntries(page)).toBe(0);
});
