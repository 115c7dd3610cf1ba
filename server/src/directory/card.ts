import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';
import { type CompanyPreview, initialsOf } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import escapeHtml from 'escape-html';
import type { OverlayOptions, Sharp } from 'sharp';
import { drawInTurn } from '../companies';
import { logos } from '../companies/tables';
import type { Database } from '../platform';

export const CARD_SIZE = { width: 1200, height: 630 } as const;

const CARDS_KEPT = 100;
const ACCENT = '#0B6FB8';
// A server may have no fonts, so the card brings its own.
const FONT_FILE = '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
/** What that font lacks would come out as boxes. The page's title still has it. */
const UNDRAWABLE =
  /[^ -~\u00A1-\u024F\u02BB\u02BC\u0386-\u03CE\u0400-\u04FF\u1E00-\u1EFF\u2010-\u2026\u2122]+/gu;

const BACKDROP = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
  <rect width="1200" height="630" fill="#fff"/>
  <rect y="520" width="1200" height="110" fill="${ACCENT}"/>
</svg>`;
const DISC = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200">
  <circle cx="100" cy="100" r="100" fill="#EAF4FC"/>
</svg>`;

/** It changes with what the card shows, since previews are cached by URL. */
export function cardPath(company: CompanyPreview): string {
  const { slug, name, serviceType, city, state, logoUrl, accepting } = company;
  const version = createHash('sha256')
    .update(
      JSON.stringify([name, serviceType, city, state, logoUrl, accepting])
    )
    .digest('hex')
    .slice(0, 8);
  return `/companies/${slug}/card.png?v=${version}`;
}

function drawable(text: string): string {
  return text.replace(UNDRAWABLE, ' ').replace(/ +/g, ' ').trim();
}

/** Centered, because some apps crop a preview to the square in its middle. */
async function place(
  picture: Sharp,
  { middle, width, height }: Record<'middle' | 'width' | 'height', number>
): Promise<OverlayOptions> {
  const { data, info } = await picture
    .resize(width, height, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round((CARD_SIZE.width - info.width) / 2),
    top: Math.round(middle - info.height / 2),
  };
}

async function draw(
  company: CompanyPreview,
  logo: Buffer | undefined
): Promise<Buffer> {
  // Loaded on first use, since its native library slows every start.
  const { default: sharp } = await import('sharp');
  const fontfile = createRequire(import.meta.url).resolve(FONT_FILE);
  const layers: OverlayOptions[] = [];

  async function write(
    text: string,
    size: number,
    color: string,
    box: { middle: number; height: number }
  ): Promise<void> {
    if (text === '') return;
    const width = 1080;
    const words = sharp({
      text: {
        text: `<span foreground="${color}">${escapeHtml(text)}</span>`,
        font: `Inter Bold ${size}`,
        fontfile,
        width,
        wrap: 'word-char',
        align: 'center',
        rgba: true,
      },
    });
    layers.push(await place(words, { ...box, width }));
  }

  const { serviceType, city, state, accepting } = company;
  const name = drawable(company.name);
  const emblem = { middle: 150, width: 640, height: 200 };
  layers.push(await place(sharp(logo ?? Buffer.from(DISC)), emblem));
  if (!logo) await write(initialsOf(name), 80, ACCENT, emblem);
  await write(name, name.length > 40 ? 48 : 72, '#0F1419', {
    middle: 345,
    height: 140,
  });
  const facts = [serviceType, `${city}, ${state}`].map(drawable);
  await write(facts.filter(Boolean).join(' · '), 36, '#536471', {
    middle: 460,
    height: 70,
  });
  await write(
    accepting ? 'Send us a video' : 'Video Voicemail',
    44,
    '#FFFFFF',
    {
      middle: 575,
      height: 70,
    }
  );
  return sharp(Buffer.from(BACKDROP)).composite(layers).png().toBuffer();
}

/** Anyone can ask for a card, so the latest are kept, by path, and not drawn again. */
const recentCards = new Map<string, Promise<Buffer>>();

/** The picture that a text message or a post shows for a company's link. */
export function drawCard(
  db: Database,
  company: CompanyPreview
): Promise<Buffer> {
  const path = cardPath(company);
  const known = recentCards.get(path);
  if (known) return known;

  const card = drawInTurn(async () => {
    const [logo] = await db
      .select()
      .from(logos)
      .where(eq(logos.companyId, company.id));
    return draw(company, logo?.image);
  });
  recentCards.set(path, card);
  card.catch(() => recentCards.delete(path));
  const [oldest = ''] = recentCards.keys();
  if (recentCards.size > CARDS_KEPT) recentCards.delete(oldest);
  return card;
}
