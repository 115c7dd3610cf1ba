import { randomInt } from 'node:crypto';
import { Refusal, readSlug, slugify } from '@voicemail/contract';
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Acting } from '../accounts';
import { spendAllowance } from '../allowances';
import type { Transaction } from '../platform';
import { companies, slugs, type CompanyRow } from './tables';

/** Leaves room for a suffix within a slug's length. */
const STEM_CHARACTERS = 50;

export const slugParams = z.object({ slug: z.string() });

export function unknownCompanyRefusal(): Refusal {
  return new Refusal('not_found', 'Company not found');
}

/** Matches the company that has, or once had, the slug as someone typed it. */
export function hasSlug(typed: string): SQL {
  return sql`${companies.id} = (
    select ${slugs.companyId} from ${slugs} where ${slugs.slug} = ${slugify(typed)}
  )`;
}

export async function reserveChosenSlug(
  acting: Acting,
  companyId: string,
  slug: string
): Promise<string> {
  const isNew = (await acting.tx.$count(slugs, eq(slugs.slug, slug))) === 0;
  if (isNew) await spendAllowance(acting, 'links');
  if (await reserve(acting.tx, companyId, slug)) return slug;
  throw new Refusal('invalid', 'slug: That link is taken. Try another.');
}

/** Prefers the name alone, then the name with the city, then with a number. */
export async function reserveSlugFromName(
  tx: Transaction,
  company: Pick<CompanyRow, 'id' | 'name' | 'serviceType' | 'city'>
): Promise<string> {
  const stem = stemOf(company.name) ?? stemOf(company.serviceType) ?? 'company';
  for (const slug of [stem, stemOf(`${stem} ${company.city}`) ?? stem]) {
    if (await reserve(tx, company.id, slug)) return slug;
  }
  for (let digits = 2; ; digits = Math.min(digits + 1, 9)) {
    const slug = `${stem}-${randomInt(2, 10 ** digits)}`;
    if (await reserve(tx, company.id, slug)) return slug;
  }
}

function stemOf(text: string): string | undefined {
  return readSlug(slugify(text).slice(0, STEM_CHARACTERS)).value;
}

/** True when the slug was free, or was this company's before. */
async function reserve(
  tx: Transaction,
  companyId: string,
  slug: string
): Promise<boolean> {
  await tx.insert(slugs).values({ slug, companyId }).onConflictDoNothing();
  const [held] = await tx.select().from(slugs).where(eq(slugs.slug, slug));
  return held?.companyId === companyId;
}
