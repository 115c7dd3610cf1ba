import { expect, test } from 'vitest';
import { type ColorRole, DARK_LOOK, LIGHT_LOOK, TONES } from '../look';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const share = parseInt(hex.slice(start, start + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

const INKS = [
  'text',
  'secondary',
  'accent',
  'success',
  'warning',
  'danger',
] as const;
const GROUNDS = ['page', 'card', 'accentTint'] as const;

const PAIRS: [ink: ColorRole, ground: ColorRole, least?: number][] = [
  ...INKS.flatMap(ink =>
    GROUNDS.map((ground): [ColorRole, ColorRole] => [ink, ground])
  ),
  ...Object.values(TONES).flatMap(({ ink, ground }) =>
    [ink, 'text' as const, 'accent' as const].map(
      (role): [ColorRole, ColorRole] => [role, ground]
    )
  ),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onMedia', 'record'],
  ['outline', 'page', 3],
  ['outline', 'card', 3],
];

test.each([
  ['light', LIGHT_LOOK],
  ['dark', DARK_LOOK],
])('the %s colors meet WCAG AA', (_, { colors }) => {
  const tooFaint = PAIRS.filter(([ink, ground, least = 4.5]) => {
    const shades = [ink, ground].map(role => luminance(colors[role]) + 0.05);
    return Math.max(...shades) / Math.min(...shades) < least;
  });
  expect(tooFaint).toEqual([]);
});
