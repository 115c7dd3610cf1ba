import { generateClip } from '../testing/clips';
import { openBusiness, signIn } from '../testing/scenarios';
import { tap } from './support/account';
import {
  expectGreetings,
  expectSavedOrder,
  greetingButton,
  holdRequests,
  nameNewGreeting,
  savedGreetings,
  UPLOADS,
} from './support/business';
import { expectAccessible, expectVideoPlaying } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { pickGalleryFile, sendDraft } from './support/recorder';

const TAKEN = 'You already have a category with that name.';

test('a name is checked before recording, and a queued greeting holds its name and slot', async ({
  product,
  openAs,
}) => {
  const jobs = Array.from({ length: 7 }, (_, index) => `Job ${index + 1}`);
  const categories = ['Roof repair', ...jobs];
  const { holder } = await openBusiness(product.url, { categories });
  const page = await openAs(holder, '/app/greetings');
  const name = field(page, 'Category name');
  const upload = async () => {
    await pickGalleryFile(page, await generateClip(), () =>
      tap(page, 'Upload from gallery')
    );
    await sendDraft(page);
  };

  await tap(page, 'Add greeting');
  for (const [typed, problem] of [
    ['', 'Enter a category name.'],
    ['  roof   REPAIR ', TAKEN],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ] as const) {
    await name.fill(typed);
    await tap(page, 'Record');
    await expect(page.getByRole('alert')).toHaveText(problem);
  }
  await expectAccessible(page);
  await expect(button(page, 'Roof repair')).toBeHidden();
  await tap(page, 'Leak');
  await field(page, 'What to show us (optional)').fill(' The stain\nindoors ');

  await tap(page, 'Close');
  await tap(page, 'Add greeting');
  await expect(name).toHaveValue('Leak');

  const release = await holdRequests(page, UPLOADS);
  await upload();
  const queued = page.getByTestId('queued-greeting');
  await expect(queued).toContainText('Leak');
  await expect(queued).toBeInViewport();
  await expect(queued.getByRole('progressbar')).toBeVisible();
  await expect(queued.locator('img')).toHaveAttribute('src', /^data:image/);
  await expect(shown(page, '9 of 10 used')).toBeVisible();

  await tap(page, 'Add greeting');
  await expect(name).toHaveValue('');
  await name.fill('leak');
  await expect(page.getByRole('alert')).toHaveText(TAKEN);
  await tap(page, 'Gutters');
  await upload();
  await expect(shown(page, 'Plan limit reached (10)')).toBeVisible();
  await expect(button(page, 'Add greeting')).toBeDisabled();

  release();
  await expectGreetings(page, [...categories, 'Leak', 'Gutters']);
  await expect(queued).toHaveCount(0);
  expect((await savedGreetings(holder))[8]!.prompt).toBe('The stain\nindoors');
});

test('a greeting that failed to upload goes through on Retry', async ({
  product,
  openAs,
}) => {
  const { holder } = await openBusiness(product.url, { categories: [] });
  const page = await openAs(holder, '/app/greetings');
  // A reconnect would try the upload again before Retry does.
  await page.routeWebSocket(/\/live$/, () => {});
  await page.clock.install();
  await page.reload();
  await page.route(UPLOADS, route => route.abort());
  await nameNewGreeting(page, 'Leak');
  await pickGalleryFile(page, await generateClip(), () =>
    tap(page, 'Upload from gallery')
  );
  await sendDraft(page);

  const queued = page.getByTestId('queued-greeting');
  await expect(queued).toContainText('30 seconds');
  await page.clock.fastForward('00:31');
  await expect(queued).toContainText(/2 minutes|Sending failed/);
  await page.clock.fastForward('02:01');
  await expect(queued).toContainText('Sending failed');
  await page.unroute(UPLOADS);
  await tap(page, 'Retry');
  await expectGreetings(page, ['Leak']);
});

test('preview, rename, replace and delete', async ({ product, openAs }) => {
  const { holder, company, greetings } = await openBusiness(product.url, {
    categories: ['Roof repair', 'Gutters', 'Skylights'],
  });
  const caller = await signIn(product.url);
  const shownVideo = async () =>
    (await caller.ok('GET', `/companies/${company.slug}`)).greetings[1].video;
  const page = await openAs(holder, '/app/greetings');

  await greetingButton(page, 'Gutters').click();
  await expectAccessible(page);
  await tap(page, 'Play Gutters greeting');
  await expectVideoPlaying(page);

  await tap(page, 'Rename or edit prompt');
  await field(page, 'Category name').fill('skylights');
  await expect(page.getByRole('alert')).toHaveText(TAKEN);
  await field(page, 'Category name').fill('Downspouts');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await page.route('**/greetings/*', route => route.abort(), { times: 1 });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await tap(page, 'Save');
  await expectGreetings(page, ['Roof repair', 'Downspouts', 'Skylights']);

  const release = await holdRequests(page, UPLOADS);
  await greetingButton(page, 'Downspouts').click();
  await pickGalleryFile(page, await generateClip({ seconds: 5 }), () =>
    tap(page, 'Upload a new video')
  );
  await sendDraft(page);
  await expect(shown(page, 'Customers see the old one')).toBeVisible();
  await expect(shown(page, '3 of 10 used')).toBeVisible();
  expect((await shownVideo()).id).toBe(greetings[1]!.video.id);
  release();
  await expect(button(page, 'Downspouts, 0:05')).toBeVisible();
  await expect(shown(page, 'Customers see the old one')).toBeHidden();
  expect((await shownVideo()).durationSec).toBe(5);

  const question = page.getByRole('dialog', { name: 'Delete "Roof repair"?' });
  await greetingButton(page, 'Roof repair').click();
  await tap(page, 'Delete');
  await question.getByRole('button', { name: 'Cancel' }).click();
  expect(await savedGreetings(holder)).toHaveLength(3);
  await tap(page, 'Delete');
  await question.getByRole('button', { name: 'Delete' }).click();
  await expectGreetings(page, ['Downspouts', 'Skylights']);
  await expectSavedOrder(holder, ['Downspouts', 'Skylights']);
});

test("a prompt keeps its lines, and saving it leaves another device's rename alone", async ({
  product,
  openAs,
}) => {
  const { holder, greetings } = await openBusiness(product.url);
  const page = await openAs(holder, '/app/greetings');
  const prompt = 'The stain\nThe attic\nThe roof\nThe gutter';
  await greetingButton(page, 'Roof repair').click();
  await tap(page, 'Rename or edit prompt');
  await field(page, 'What to show us (optional)').fill(prompt);
  await holder.ok('PATCH', `/greetings/${greetings[0]!.id}`, {
    categoryName: 'Leaks',
  });
  await tap(page, 'Save');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await savedGreetings(holder)).toMatchObject([
    { categoryName: 'Leaks', prompt },
  ]);
});
