import { expect, test } from 'vitest';
import { seededRandom } from '../../../testing/flakyProxy';
import { splitLinks } from '../messageLinks';

const linksIn = (text: string) =>
  splitLinks(text).flatMap(piece =>
    piece.href ? [[piece.text, piece.href]] : []
  );

test.each([
  ['See example.com/roof.', 'example.com/roof', 'https://example.com/roof'],
  [
    '(http://example.com/a?b=1)',
    'http://example.com/a?b=1',
    'http://example.com/a?b=1',
  ],
  ['Mail me@example.com!', 'me@example.com', 'mailto:me@example.com'],
  ['Call (512) 555-0147.', '(512) 555-0147', 'tel:+15125550147'],
  ['5125550147', '5125550147', 'tel:+15125550147'],
  ['It is +1 512.555.0147, thanks', '+1 512.555.0147', 'tel:+15125550147'],
  [
    '1-512-555-0147 ext. 204',
    '1-512-555-0147 ext. 204',
    'tel:+15125550147,204',
  ],
  [
    'example.com/?n=5125550147',
    'example.com/?n=5125550147',
    'https://example.com/?n=5125550147',
  ],
])('%s', (text, words, href) => {
  expect(linksIn(text)).toEqual([[words, href]]);
});

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'ftp://example.com/file',
  'intent://example.com#Intent;end',
  'Claim 51255501479921',
  'Policy AB-512-555-0147',
  '$2500000000',
  'On 2026-03-02 at 10.30',
])('%s has no link of its own kind', text => {
  expect(
    linksIn(text).filter(([, href]) => !href!.startsWith('https://'))
  ).toEqual([]);
});

test('any text keeps its characters, and links only by the four schemes', () => {
  const random = seededRandom(14);
  const parts = [
    ...' .:/@(),\n😀',
    'javascript:',
    'ftp://',
    'http://',
    'mailto:',
    'example.com',
    '512',
    '555-0147',
    'x2',
    'a',
  ];
  for (let round = 0; round < 2000; round += 1) {
    const text = Array.from(
      { length: 8 },
      () => parts[Math.floor(random() * parts.length)]
    ).join('');
    const pieces = splitLinks(text);
    expect(pieces.map(piece => piece.text).join('')).toBe(text);
    for (const { href = 'tel:' } of pieces)
      expect(href).toMatch(/^(https?|mailto|tel):/);
  }
});
