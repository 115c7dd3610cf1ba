// Redraws the app's pictures from mark.svg: node mobile/assets/drawIcons.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ACCENT = '#0B6FB8';

// `mark` is the mark's share of the width, and `corner` the ground's rounding.
const PICTURES = {
  'icon.png': { size: 1024, mark: 0.84, corner: 0 },
  'adaptive-icon.png': { size: 1024, mark: 0.62 },
  'splash-icon.png': { size: 512, mark: 0.8, corner: 0.5 },
  'logo.png': { size: 288, mark: 0.84, corner: 0.23 },
  'favicon.png': { size: 96, mark: 1, corner: 0.23 },
  'notification-icon.png': { size: 96, mark: 1 },
  // The web manifest's. The mark stays inside the circle that a launcher may cut.
  '../public/icon-192.png': { size: 192, mark: 0.76, corner: 0 },
  '../public/icon-512.png': { size: 512, mark: 0.76, corner: 0 },
};

const beside = name => fileURLToPath(new URL(name, import.meta.url));

for (const [name, { size, mark, corner }] of Object.entries(PICTURES)) {
  const ground =
    corner === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${size * corner}" fill="${ACCENT}"/>`;
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${ground}</svg>`;
  const input = await sharp(beside('mark.svg'))
    .resize(Math.round(size * mark))
    .toBuffer();
  await sharp(new TextEncoder().encode(canvas))
    .composite([{ input }])
    .png({ palette: true })
    .toFile(beside(name));
}
