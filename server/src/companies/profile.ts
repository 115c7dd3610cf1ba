import { randomUUID } from 'node:crypto';
import { CHANNEL_CONTACTS, Refusal, splitExtension } from '@voicemail/contract';
import type { saveCompanyBody } from '@voicemail/contract/shapes';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Acting } from '../accounts';
import { spendAllowance } from '../allowances';
import { publish } from '../live';
import type { Database } from '../platform';
import { channelsOf } from './present';
import { searchColumns } from './searchColumns';
import { reserveChosenSlug, reserveSlugFromName } from './slugs';
import { companies, type CompanyRow } from './tables';

type CompanyEdits = z.output<typeof saveCompanyBody>;

export function noCompanyRefusal(): Refusal {
  return new Refusal('not_found', 'Set up your company first.');
}

async function findOwnCompany(
  db: Database,
  userId: string
): Promise<CompanyRow | undefined> {
  const [company] = await db
    .select()
    .from(companies)
    .where(eq(companies.ownerUserId, userId));
  return company;
}

export async function requireOwnCompany(
  db: Database,
  userId: string
): Promise<CompanyRow> {
  const company = await findOwnCompany(db, userId);
  if (!company) throw noCompanyRefusal();
  return company;
}

/** Creates the account's company, or changes the fields that are given. */
export async function saveCompany(
  acting: Acting,
  edits: CompanyEdits
): Promise<CompanyRow> {
  const { tx, userId } = acting;
  const { slug: chosenSlug, channels: _channels, ...given } = edits;
  const fields = { ...given, ...phoneColumns(edits) };
  const before =
    (await findOwnCompany(tx, userId)) ?? (await insertCompany(acting, edits));
  const edited = { ...before, ...fields };
  const slug = chosenSlug
    ? await reserveChosenSlug(acting, before.id, chosenSlug)
    : (before.slug ?? (await reserveSlugFromName(tx, edited)));
  return changeCompany(acting, before, {
    ...fields,
    ...searchColumns(edited),
    slug,
    callChannel: isChannelOn('call', edited, edits),
    emailChannel: isChannelOn('email', edited, edits),
    smsChannel: isChannelOn('sms', edited, edits),
  });
}

function phoneColumns({
  contactPhone,
  contactPhoneExtension,
}: CompanyEdits): Partial<CompanyRow> {
  if (contactPhone === undefined) return {};
  if (contactPhone === null) return { contactPhoneExtension: null };
  const { number, extension } = splitExtension(contactPhone);
  return {
    contactPhone: number,
    contactPhoneExtension: extension ?? contactPhoneExtension ?? null,
  };
}

/** Also tells the owner's other devices. */
export async function changeCompany(
  { platform, tx, userId }: Acting,
  company: CompanyRow,
  changes: Partial<CompanyRow>
): Promise<CompanyRow> {
  await tx.update(companies).set(changes).where(eq(companies.id, company.id));
  await publish(platform, tx, userId, { type: 'account' });
  return { ...company, ...changes };
}

async function insertCompany(
  acting: Acting,
  edits: CompanyEdits
): Promise<CompanyRow> {
  const { tx, userId } = acting;
  const required = (
    field: 'name' | 'serviceType' | 'city' | 'state'
  ): string => {
    const value = edits[field];
    if (value) return value;
    throw new Refusal('invalid', `${field}: A new company needs this.`);
  };
  const profile = {
    name: required('name'),
    serviceType: required('serviceType'),
    city: required('city'),
    state: required('state'),
  };
  // Its first link. The count outlives the account, so deleting it frees nothing.
  await spendAllowance(acting, 'links');
  await tx.insert(companies).values({
    id: randomUUID(),
    ownerUserId: userId,
    ...profile,
    ...searchColumns(profile),
  });
  return requireOwnCompany(tx, userId);
}

/** Clearing a contact field turns its channel off. */
function isChannelOn(
  channel: keyof typeof CHANNEL_CONTACTS,
  edited: CompanyRow,
  edits: CompanyEdits
): boolean {
  const contactField = CHANNEL_CONTACTS[channel];
  const asked = edits.channels?.[channel];
  if (edited[contactField]) return asked ?? channelsOf(edited)[channel];
  if (!asked) return false;
  throw new Refusal(
    'invalid',
    `${contactField}: Fill this in before turning on channels.${channel}.`
  );
}
