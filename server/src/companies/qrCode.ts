import QRCode from 'qrcode';

const PIXELS_PER_MODULE = 24;

/** Enlarged by sharp, off the main thread: qrcode alone would stall every request. */
export async function drawQrCode(link: string): Promise<Buffer> {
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
