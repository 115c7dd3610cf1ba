import { expect, test } from 'vitest';
import { readCompanyLink, tidyLinkPath } from '../links';

const ID = '0b0f6c1e-7a55-4c0e-9d43-2f1f5f7f2a10';

test.each([
  ['/c/rio-roofing', '/c/rio-roofing'],
  ['/C/RIO-ROOFING', '/c/rio-roofing'],
  ['/c/rio-roofing/', '/c/rio-roofing'],
  ['/c/rio-roofing.', '/c/rio-roofing'],
  ['/c/rio-roofing/).', '/c/rio-roofing'],
  ['/c/R%C3%ADo%20Roofing', '/c/rio-roofing'],
  ['/c/rio-roofing%', '/c/rio-roofing'],
  ['/c/rio-roofing?fbclid=a/b&slug=other#top', '/c/rio-roofing'],
  ['/c/rio-roofing&utm_source=van', '/c/rio-roofing'],
  [`/c/rio-roofing/${ID.toUpperCase()}./`, `/c/rio-roofing/${ID}`],
  [`/t/${ID}/more.`, `/t/${ID}`],
  ['/c/', null],
  ['/c/...', null],
  ['/app/find', null],
  ['/', null],
])('%s is the link %s', (passedOn, tidy) => {
  expect(tidyLinkPath(passedOn)).toBe(tidy);
});

test("a company's link names its slug and category, and a thread's neither", () => {
  expect(readCompanyLink(`/c/Rio/${ID}.`)).toEqual({
    slug: 'rio',
    greetingId: ID,
  });
  expect(readCompanyLink(`/t/${ID}`)).toBeNull();
});
