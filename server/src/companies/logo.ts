import { randomUUID } from 'node:crypto';
import { Refusal } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import type { Acting } from '../accounts';
import type { Database } from '../platform';
import { changeCompany, requireOwnCompany } from './profile';
import { logos, type CompanyRow } from './tables';

const LOGO_SIDE_PIXELS = 512;
const LARGEST_SOURCE_PIXELS = 64_000_000;
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif']);

/** Upright, small, and with none of the original's metadata. */
export async function reencodeLogo(upload: Buffer): Promise<Buffer> {
  // Loaded on first use, since its native library slows every start.
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(upload, { limitInputPixels: LARGEST_SOURCE_PIXELS });
    if (!PHOTO_FORMATS.has((await picture.metadata()).format)) {
      throw new Error('Drawings and documents are not rendered.');
    }
    return await picture
      .autoOrient()
      .resize(LOGO_SIDE_PIXELS, LOGO_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .webp({ quality: 90 })
      .toBuffer();
  } catch {
    throw new Refusal(
      'invalid',
      'logo: Choose a JPEG, PNG or WebP picture of up to 64 megapixels.'
    );
  }
}

/** Null removes the logo. A new one gets a new URL, so caches stay right. */
export async function setLogo(
  acting: Acting,
  image: Buffer | null
): Promise<CompanyRow> {
  const { tx, userId } = acting;
  const company = await requireOwnCompany(tx, userId);
  const logo = image && { id: randomUUID(), companyId: company.id, image };
  await tx.delete(logos).where(eq(logos.companyId, company.id));
  if (logo) await tx.insert(logos).values(logo);
  return changeCompany(acting, company, { logoId: logo?.id ?? null });
}

export async function readLogo(db: Database, id: string): Promise<Buffer> {
  const [logo] = await db.select().from(logos).where(eq(logos.id, id));
  if (!logo) throw new Refusal('not_found');
  return logo.image;
}
