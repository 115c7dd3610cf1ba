import { startMailServer, type MailServer } from '../testing/mailServer';
import { openBusiness } from '../testing/scenarios';
import { signUpAs, tap } from './support/account';
import { expectAccessible, expectVideoPlaying } from './support/checks';
import { test as base, expect } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { recordDraft, sendDraft } from './support/recorder';

const test = base.extend<{ smtp: MailServer }>({
  async smtp({}, provide) {
    const smtp = await startMailServer();
    await provide(smtp);
    await smtp.stop();
  },
  serverEnv: ({ smtp }, provide) =>
    provide({ SMTP_URL: smtp.url, MAIL_DELAY_SECONDS: '1' }),
});

test('from a link to Seen, each side is told by mail while no page is open', async ({
  browser,
  context,
  product,
  smtp,
}) => {
  const { company } = await openBusiness(product.url, { owner: 'business' });
  const onlyMailTo = async (address: string) => {
    await expect.poll(() => smtp.mailTo(address)).toHaveLength(1);
    return smtp.mailTo(address)[0]!;
  };

  await test.step('the customer follows the link, signs in and sends a video', async () => {
    const page = await context.newPage();
    // The origin that the server's own links have.
    await page.goto(
      `${product.url.replace('127.0.0.1', 'localhost')}/c/${company.slug}`
    );
    await expect(shown(page, 'Ridgeline Roofing').first()).toBeVisible();
    await signUpAs(page, 'Customer');
    await tap(page, /^Roof repair, \d/);
    await tap(page, 'Record Video Reply');
    await recordDraft(page, 2);
    await sendDraft(page, 'It drips over the hallway.');
    await expect(shown(page, /Delivered/)).toBeVisible();
    await expect(shown(page, /customer@example\.test/)).toBeVisible();
    await page.close();
  });

  await test.step('the business follows its mail through sign-in, and answers', async () => {
    const mail = await onlyMailTo('business@example.test');
    expect(mail.subject).toBe('Test Customer sent you a video');
    const page = await browser.newPage();
    await page.setContent(String(mail.html));
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Watch and reply' }).click();
    await tap(page, 'Continue as Test Business');
    await tap(page, /^Play video from Test Customer/);
    await expectVideoPlaying(page);
    await field(page, 'Message').fill('We can come at nine.');
    await button(page, 'Send message').click();
    await expect(shown(page, /Delivered/)).toBeVisible();
    await page.close();
  });

  await test.step('the customer gets a mail, sees Seen, and stops the mail', async () => {
    const mail = await onlyMailTo('customer@example.test');
    expect(mail.subject).toBe('Ridgeline Roofing sent you a message');
    const page = await context.newPage();
    await page.goto(mail.threadUrl);
    await expect(shown(page, 'We can come at nine.')).toBeVisible();
    await expect(shown(page, /Seen/)).toBeVisible();

    await page.goto(mail.unsubscribeUrl);
    await expectAccessible(page);
    await tap(page, 'Stop these emails');
    await expect(page.getByText("We've stopped these emails")).toBeVisible();
    await page.goto(new URL('/app/settings', mail.threadUrl).href);
    await expect(
      page.getByRole('switch', { name: /Email me/ })
    ).not.toBeChecked();
  });
});
