import type { Page as List, Thread } from '@voicemail/contract';
import { type Account, openBusiness, signIn } from '../testing/scenarios';
import { tap } from './support/account';
import { expectAccessible, expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import {
  expectDraftPlays,
  noteField,
  recorderPath,
  recordDraft,
  sendButton,
  sendDraft,
  startFilming,
} from './support/recorder';
import { storedEntries } from './support/slowLink';

const UNSENT = 'You have a video that wasn’t sent';

async function threadsOf(account: Account) {
  return (await account.ok<List<Thread>>('GET', '/threads')).items;
}

test('a draft and its note survive a reload, and go only when the user says so', async ({
  product,
  openAs,
}) => {
  const { company, greetings } = await openBusiness(product.url);
  const caller = await signIn(product.url);
  const page = await openAs(
    caller,
    recorderPath({
      purpose: 'thread',
      slug: company.slug,
      greetingId: greetings[0]!.id,
    })
  );
  await expect(page.getByLabel('Start recording')).toBeEnabled();
  await expectAccessible(page);
  await recordDraft(page);
  await expectVideoPlaying(page);

  await noteField(page).fill('x'.repeat(501));
  await expect(page.getByText('501/500')).toBeVisible();
  await expect(page.getByText('Use at most 500 characters.')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await noteField(page).fill('Over the kitchen');
  await expectAccessible(page);

  await tap(page, 'Retake');
  await tap(page, 'Keep it');
  await page.reload();
  await expect(noteField(page)).toHaveValue('Over the kitchen');

  await tap(page, 'Retake');
  await tap(page, 'Discard');
  await expect(page.getByRole('timer')).toHaveText('5:00');
  expect(await storedEntries(page)).toBe(0);
  await recordDraft(page);
  await expect(noteField(page)).toHaveValue('Over the kitchen');

  await tap(page, 'Back');
  await expect(page.getByText('Leave without sending?')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Keep for later');
  await expect(page.getByText(UNSENT)).toBeVisible();
  await tap(page, 'Review video');
  await sendDraft(page);

  await expect
    .poll(() => threadsOf(caller))
    .toMatchObject([
      {
        categoryName: 'Roof repair',
        lastMessage: { text: 'Over the kitchen' },
      },
    ]);
  await expect.poll(() => storedEntries(page)).toBe(0);
});

test('a draft cut off by a closed tab is offered, but not while it is being filmed', async ({
  product,
  openAs,
}) => {
  const { company } = await openBusiness(product.url);
  const caller = await signIn(product.url);
  const filming = await openAs(
    caller,
    recorderPath({ purpose: 'thread', slug: company.slug })
  );
  await startFilming(filming);

  // A second Recorder opens on the camera only once it has looked for drafts.
  const other = await filming.context().newPage();
  await other.goto(filming.url());
  await expect(other.getByRole('timer')).toHaveText('5:00');
  await expect(filming.getByLabel('Stop recording')).toBeEnabled();

  await filming.close();
  // The browser frees a closed tab's locks in its own time.
  await expect
    .poll(() => other.evaluate(() => navigator.locks.query()))
    .toMatchObject({ held: [] });
  await other.goto('/');
  await expect(other.getByText(UNSENT)).toBeVisible();
  await tap(other, 'Review video');
  await expectDraftPlays(other);
  await sendDraft(other);
  await expect.poll(() => threadsOf(caller)).toHaveLength(1);
});

test('in a browser, hiding the page, losing the camera or going back keeps what was filmed', async ({
  product,
  openAs,
}) => {
  const { company } = await openBusiness(product.url);
  const page = await openAs(await signIn(product.url), `/c/${company.slug}`);
  await tap(page, 'Record Video Reply');
  const interrupted = page.getByText('Recording was interrupted');
  const setVisibility = (value: string) =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, value);

  await startFilming(page);
  await setVisibility('hidden');
  await expect(interrupted).toBeVisible();
  await setVisibility('visible');
  await tap(page, 'Retake');
  await tap(page, 'Discard');

  await startFilming(page);
  await page
    .getByLabel('Camera preview')
    .evaluate((video: HTMLVideoElement) => {
      const [lens] = (video.srcObject as MediaStream).getVideoTracks();
      lens!.stop();
      lens!.dispatchEvent(new Event('ended'));
    });
  await expect(interrupted).toBeVisible();
  await expectDraftPlays(page);

  await page.goBack();
  await expect(page.getByText('Leave without sending?')).toBeVisible();
  await tap(page, 'Discard video');
  await expect(page.getByLabel('Record Video Reply')).toBeVisible();
  await expect(page).toHaveURL(/\/c\//);
  await expect.poll(() => storedEntries(page)).toBe(0);
});
