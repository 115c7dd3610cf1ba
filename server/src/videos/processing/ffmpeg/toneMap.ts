import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Track } from './header';

// ffmpeg's own tone mapping needs the zscale filter, which many builds lack.
// A lookup table needs only lut3d, which every build has.

type Rgb = [red: number, green: number, blue: number];

const TABLE_FILE = 'tone-map.cube';
const TABLE_STEPS = 33;
const PEAK_NITS = 1000;
/** ITU-R BT.2408 puts paper white here. */
const WHITE_NITS = 203;
/** Light below this share of white is kept as it is. */
const KNEE = 0.4;
const DISPLAY_GAMMA = 2.4;

const BT2020_LUMINANCE: Rgb = [0.2627, 0.678, 0.0593];
const BT2020_TO_BT709: [Rgb, Rgb, Rgb] = [
  [1.6605, -0.5876, -0.0728],
  [-0.1246, 1.1329, -0.0083],
  [-0.0182, -0.1006, 1.1187],
];

function each<Item>(
  [red, green, blue]: [Item, Item, Item],
  change: (value: Item) => number
): Rgb {
  return [change(red), change(green), change(blue)];
}

function weigh(weights: Rgb, [red, green, blue]: Rgb): number {
  return weights[0] * red + weights[1] * green + weights[2] * blue;
}

// The constants of both curves are those of ITU-R BT.2100.
function hlgToNits(signal: Rgb): Rgb {
  const scene = each(signal, value =>
    value <= 0.5
      ? value ** 2 / 3
      : (Math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12
  );
  const gain = PEAK_NITS * weigh(BT2020_LUMINANCE, scene) ** 0.2;
  return each(scene, value => value * gain);
}

function pqToNits(signal: Rgb): Rgb {
  return each(signal, value => {
    const root = value ** (1 / 78.84375);
    const share = Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root);
    return 10_000 * share ** (1 / 0.1593017578125);
  });
}

const NITS_BY_TRANSFER: Record<string, (signal: Rgb) => Rgb> = {
  'arib-std-b67': hlgToNits,
  smpte2084: pqToNits,
};

/** Bends everything above the knee toward 1, with no corner. */
function rollOff(light: number): number {
  const over = light - KNEE;
  return over <= 0 ? light : KNEE + over / (1 + over / (1 - KNEE));
}

function nitsToSdr(nits: Rgb): Rgb {
  const light = each(BT2020_TO_BT709, row =>
    Math.max(0, weigh(row, nits) / WHITE_NITS)
  );
  // One gain for all three channels keeps the hue.
  const brightest = Math.max(...light);
  const gain = brightest > 0 ? rollOff(brightest) / brightest : 0;
  return each(light, value => (value * gain) ** (1 / DISPLAY_GAMMA));
}

function lookupTable(toNits: (signal: Rgb) => Rgb): string {
  const steps = Array.from(
    { length: TABLE_STEPS },
    (_, step) => step / (TABLE_STEPS - 1)
  );
  const rows = steps.flatMap(blue =>
    steps.flatMap(green =>
      steps.map(red =>
        nitsToSdr(toNits([red, green, blue]))
          .map(value => value.toFixed(4))
          .join(' ')
      )
    )
  );
  return `LUT_3D_SIZE ${TABLE_STEPS}\n${rows.join('\n')}\n`;
}

const tables = new Map<string, string>();

export function isHdr(picture: Track): boolean {
  return picture.color_transfer in NITS_BY_TRANSFER;
}

/** The filters that turn an HDR picture into BT.709, and none for SDR. */
export async function prepareToneMap(
  folder: string,
  { color_transfer: transfer }: Track
): Promise<string[]> {
  const toNits = NITS_BY_TRANSFER[transfer];
  if (!toNits) return [];
  const table = tables.get(transfer) ?? lookupTable(toNits);
  tables.set(transfer, table);
  await writeFile(join(folder, TABLE_FILE), table);
  return [
    'format=gbrp10le',
    `lut3d=${TABLE_FILE}`,
    'setparams=color_primaries=bt709:color_trc=bt709',
    'scale=out_color_matrix=bt709:out_range=tv',
    'format=yuv420p',
    'setparams=colorspace=bt709',
  ];
}
