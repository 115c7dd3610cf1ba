import type { Message, Page as List, User } from '@voicemail/contract';
import { generateClip, generateFile } from '../testing/clips';
import { openBusiness, signIn, startThread } from '../testing/scenarios';
import { expectAccessible } from './support/checks';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import {
  pickGalleryFile,
  recorderPath,
  recordDraft,
  sendButton,
  sendDraft,
} from './support/recorder';

const FIVE_OPEN = 'You have 5 open conversations with this business';

test('It fails at 100%: a sixth open thread is refused before recording, and a draft made earlier can join one', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url);
  const caller = await signIn(product.url);
  const first = await startThread(caller, business, { text: 'The porch' });
  await Promise.all([1, 2, 3].map(() => startThread(caller, business)));
  const path = recorderPath({ purpose: 'thread', slug: business.company.slug });
  const page = await openAs(caller, path);
  await recordDraft(page);

  // The fifth comes from another device.
  await startThread(caller, business);
  await expect(page.getByText(FIVE_OPEN)).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await button(page, /The porch/).click();
  await sendDraft(page, 'It got worse');
  await expect(page).toHaveURL(`/t/${first.id}`);
  await expect
    .poll(() =>
      caller.ok<List<Message>>('GET', `/threads/${first.id}/messages`)
    )
    .toMatchObject({ items: [{}, { kind: 'video', text: 'It got worse' }] });

  await page.goto(path);
  await expect(page.getByText(FIVE_OPEN)).toBeVisible();
  await expect(page.getByLabel('Start recording')).toBeHidden();
  await expectAccessible(page);
  await page.getByTestId('conversation-row').first().click();
  await expect(page.getByLabel('Start recording')).toBeEnabled();
});

test('a holder is offered the customer role, and can’t write to their own or a lapsed mailbox', async ({
  product,
  openAs,
}) => {
  const own = await openBusiness(product.url, { categories: [] });
  const other = await openBusiness(product.url, {
    categories: [],
    company: { name: 'Clearwater Plumbing' },
  });
  const pathTo = ({ company }: typeof own) =>
    recorderPath({ purpose: 'thread', slug: company.slug });
  const page = await openAs(own.holder, pathTo(own));
  await expect(page.getByText('This is your own mailbox')).toBeVisible();

  await page.goto(pathTo(other));
  await expect(page.getByText('Writing as a customer?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Switch to customer').click();
  await expect(page.getByLabel('Start recording')).toBeEnabled();
  expect((await own.holder.ok<User>('GET', '/me')).role).toBe('caller');

  await other.holder.ok('PATCH', '/me/company/subscription', { renews: false });
  product.clock.advanceDays(40);
  await page.reload();
  await expect(page.getByText('not accepting messages')).toBeVisible();
  await button(page, 'Find another business').click();
  await expect(page).toHaveURL('/app/find');
});

test('a holder replies from the gallery, and what the server would refuse never leaves the browser', async ({
  product,
  openAs,
}) => {
  const business = await openBusiness(product.url);
  const caller = await signIn(product.url);
  const { id: threadId } = await startThread(caller, business);
  const page = await openAs(
    business.holder,
    recorderPath({ purpose: 'reply', threadId }),
    { permissions: [] }
  );
  const declared: number[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/videos')) {
      declared.push(request.postDataJSON().durationSec);
    }
  });
  await expect(page.getByText('Camera access is off')).toBeVisible();

  const sixMinutesWithNoLength = await generateFile('webm', [
    ...['-f', 'lavfi', '-i', 'color=s=32x32:r=1:d=360'],
    ...['-c:v', 'libvpx', '-live', '1'],
  ]);
  await pickGalleryFile(page, sixMinutesWithNoLength);
  await expect(page.getByRole('alert')).toContainText(
    /That video is (5:59|6:00) long. The limit is 5:00./
  );
  await pickGalleryFile(
    page,
    await generateFile('png', ['-f', 'lavfi', '-i', 'color', '-frames:v', '1'])
  );
  await expect(page.getByRole('alert')).toContainText('not a video');
  await expectAccessible(page);

  await pickGalleryFile(page, await generateClip());
  await sendDraft(page);
  await expect
    .poll(() =>
      caller.ok<List<Message>>('GET', `/threads/${threadId}/messages`)
    )
    .toMatchObject({ items: [{}, { video: { durationSec: 2 } }] });
  expect(declared.map(Math.round)).toEqual([2]);

  await page.goto(
    recorderPath({ purpose: 'reply', threadId, source: 'gallery' })
  );
  await expect(page.getByText('Choose a video')).toBeVisible();
  await expectAccessible(page);
});
