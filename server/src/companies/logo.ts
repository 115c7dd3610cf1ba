import { randomUUID } from 'node:crypto';
import { Refusal } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import type { Acting } from '../accounts';
import type { Database } from '../platform';
import type { LogoImage } from './logoImage';
import { changeCompany, requireOwnCompany } from './profile';
import { logos, type CompanyRow } from './tables';

/** Null removes the logo. A new one gets a new URL, so caches stay right. */
export async function setLogo(
  acting: Acting,
  picture: LogoImage | null
): Promise<CompanyRow> {
  const { tx, userId } = acting;
  const company = await requireOwnCompany(tx, userId);
  const logo = picture && {
    id: randomUUID(),
    companyId: company.id,
    image: picture.image,
  };
  await tx.delete(logos).where(eq(logos.companyId, company.id));
  if (logo) await tx.insert(logos).values(logo);
  return changeCompany(acting, company, {
    logoId: logo?.id ?? null,
    logoAspect: picture?.aspect ?? 1,
  });
}

export async function readLogo(db: Database, id: string): Promise<Buffer> {
  const [logo] = await db.select().from(logos).where(eq(logos.id, id));
  if (!logo) throw new Refusal('not_found');
  return logo.image;
}
