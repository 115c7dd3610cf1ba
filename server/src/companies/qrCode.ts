import pLimit from 'p-limit';
import QRCode from 'qrcode';

const PIXELS_PER_MODULE = 24;

/** For quick drawings. sharp works on the threads that read and write files. */
export const drawInTurn = pLimit(1);

export function drawQrCode(link: string): Promise<Buffer> {
  return drawInTurn(draw, link);
}

/** Enlarged by sharp, off the main thread: qrcode alone would stall every request. */
async function draw(link: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const small = sharp(await QRCode.toBuffer(link, { scale: 1 }));
  const { width } = await small.metadata();
  return small
    .resize({ width: width * PIXELS_PER_MODULE, kernel: 'nearest' })
    .removeAlpha()
    .toColourspace('b-w')
    .png()
    .toBuffer();
}
