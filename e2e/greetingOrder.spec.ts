import type { Page } from '@playwright/test';
import { openBusiness } from '../testing/scenarios';
import { tap } from './support/account';
import {
  expectGreetings,
  expectSavedOrder,
  greetingButton,
  holdRequests,
} from './support/business';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';

const categories = ['Leak', 'Gutters', 'Skylights'];
const ONE_GREETING = /\/greetings\/[^/]+$/;

interface Pointer {
  down(x: number, y: number): Promise<unknown>;
  move(x: number, y: number): Promise<unknown>;
  up(): Promise<unknown>;
}

const mouse = ({ mouse }: Page): Pointer => ({
  down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
  move: (x, y) => mouse.move(x, y),
  up: () => mouse.up(),
});

async function finger(page: Page): Promise<Pointer> {
  const session = await page.context().newCDPSession(page);
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: { x: number; y: number }[]
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (x, y) => touch('touchStart', { x, y }),
    move: (x, y) => touch('touchMove', { x, y }),
    up: () => touch('touchEnd'),
  };
}

const handleOf = (page: Page, name: string) =>
  page
    .getByTestId('greeting')
    .filter({ hasText: name })
    .getByTestId('drag-handle');

async function centerOf(page: Page, name: string) {
  const { x, y, width, height } = (await handleOf(page, name).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function lift(page: Page, pointer: Pointer, name: string) {
  // This waits for the row to stop moving.
  await handleOf(page, name).click({ trial: true });
  const from = await centerOf(page, name);
  const width = async () =>
    (await greetingButton(page, name).boundingBox())!.width;
  const restingWidth = await width();
  await pointer.down(from.x, from.y);
  // A row grows a little once it is lifted.
  await expect.poll(width).toBeGreaterThan(restingWidth + 3);
  return from;
}

/**
 * Holds the pointer as a hand would. On the web, gesture-handler drops a move
 * that crosses the handle's edge, and one that is still leaves the row short.
 */
async function tremble(pointer: Pointer, x: number, y: number) {
  await pointer.move(x, y - 1);
  await pointer.move(x, y);
}

/** Drags a greeting by its handle to where another one is. */
async function drag(page: Page, pointer: Pointer, name: string, onto: string) {
  await handleOf(page, onto).click({ trial: true });
  const to = await centerOf(page, onto);
  const from = await lift(page, pointer, name);
  for (let step = 1; step <= 10; step++) {
    await pointer.move(from.x, from.y + ((to.y - from.y) * step) / 10);
  }
  await expect
    .poll(async () => {
      await tremble(pointer, from.x, to.y);
      const { y, height } = (await greetingButton(page, onto).boundingBox())!;
      return Math.abs(y + height / 2 - to.y) / height;
    })
    .toBeGreaterThan(0.9);
  await pointer.up();
}

test('dragging reorders, by mouse and by touch, and a failed move rolls back', async ({
  product,
  openAs,
}) => {
  const { holder } = await openBusiness(product.url, { categories });
  const page = await openAs(holder, '/app/greetings', { hasTouch: true });
  await expectGreetings(page, categories);

  await drag(page, mouse(page), 'Leak', 'Skylights');
  await expectSavedOrder(holder, ['Gutters', 'Skylights', 'Leak']);
  await expectGreetings(page, ['Gutters', 'Skylights', 'Leak']);

  await drag(page, await finger(page), 'Skylights', 'Gutters');
  await expectSavedOrder(holder, ['Skylights', 'Gutters', 'Leak']);
  await expectGreetings(page, ['Skylights', 'Gutters', 'Leak']);

  await page.route(ONE_GREETING, route => route.abort());
  await drag(page, mouse(page), 'Leak', 'Skylights');
  await expect(page.getByRole('dialog')).toContainText(
    "Couldn't save the new order"
  );
  await tap(page, 'OK');
  await expectGreetings(page, ['Skylights', 'Gutters', 'Leak']);
  await expectSavedOrder(holder, ['Skylights', 'Gutters', 'Leak']);
});

test('Move up and Move down work by keyboard, show at once and arrive in order', async ({
  product,
  openAs,
}) => {
  const { holder, greetings } = await openBusiness(product.url, { categories });
  const page = await openAs(holder, '/app/greetings');
  const release = await holdRequests(page, ONE_GREETING);

  await greetingButton(page, 'Leak').press('Enter');
  await expect(button(page, 'Move up')).toBeDisabled();
  for (const [move, position] of [
    ['down', 2],
    ['down', 3],
    ['up', 2],
  ]) {
    await button(page, `Move ${move}`).press('Enter');
    await expect(shown(page, `Position ${position} of 3`)).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expectGreetings(page, ['Gutters', 'Leak', 'Skylights']);
  await expectSavedOrder(holder, categories);
  release();
  await expectSavedOrder(holder, ['Gutters', 'Leak', 'Skylights']);

  // The server refuses a move of a greeting that another device has deleted.
  const releaseLate = await holdRequests(page, ONE_GREETING);
  await greetingButton(page, 'Skylights').press('Enter');
  await tap(page, 'Move up');
  await holder.ok('DELETE', `/greetings/${greetings[2]!.id}`);
  releaseLate();
  await expect(shown(page, 'That greeting no longer exists.')).toBeVisible();
  await tap(page, 'OK');
  await expectGreetings(page, ['Gutters', 'Leak']);
});

test('on a small phone, the list scrolls under a greeting dragged to its edge', async ({
  product,
  openAs,
}) => {
  const jobs = Array.from({ length: 7 }, (_, index) => `Job ${index + 1}`);
  const { holder } = await openBusiness(product.url, {
    categories: ['Leak', ...jobs],
  });
  const page = await openAs(holder, '/app/greetings', {
    viewport: { width: 320, height: 568 },
  });
  await expectGreetings(page, ['Leak', ...jobs]);
  await expect(greetingButton(page, 'Job 7')).not.toBeInViewport();

  const from = await lift(page, mouse(page), 'Leak');
  const listEnd = (await button(page, 'Add greeting').boundingBox())!.y - 20;
  await page.mouse.move(from.x, listEnd, { steps: 10 });
  await expect
    .poll(async () => {
      await tremble(mouse(page), from.x, listEnd);
      const dragged = await centerOf(page, 'Leak');
      return dragged.y - (await centerOf(page, 'Job 7')).y;
    })
    .toBeGreaterThan(80);
  await page.mouse.up();
  await expectSavedOrder(holder, [...jobs, 'Leak']);
});
