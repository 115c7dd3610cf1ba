import {
  CHANNEL_CONTACTS,
  type CompanyPage,
  type CompanyPreview,
} from '@voicemail/contract';
import { sql } from 'drizzle-orm';
import {
  channelsOf,
  hasSlug,
  isReachable,
  presentListing,
  unknownCompanyRefusal,
} from '../companies';
import { listGreetings } from '../greetings';
import type { Platform, Viewer } from '../platform';
import { findMailbox, type Mailbox } from '../subscriptions';
import { isCallerBlocked } from '../threads';

/** With no sign-in, a viewer gets no media URLs. */
const NOBODY: Viewer = { userId: '' };
const NO_OTHER_CHANNELS = { call: false, email: false, sms: false };

function findBySlug(
  platform: Platform,
  slug: string
): Promise<Mailbox | undefined> {
  const which = sql`${hasSlug(slug)} and ${isReachable(platform.config)}`;
  return findMailbox(platform, platform.db, which);
}

/** What callers see. The owner gets the same, as a preview. */
export async function readCompanyPage(
  platform: Platform,
  viewer: Viewer,
  slug: string
): Promise<CompanyPage> {
  const mailbox = await findBySlug(platform, slug);
  if (!mailbox?.standing) throw unknownCompanyRefusal();
  const { company, standing } = mailbox;
  const accepting =
    standing.running &&
    !(await isCallerBlocked(platform, platform.db, viewer.userId, company));
  const channels = {
    ...channelsOf(company),
    ...(!accepting && NO_OTHER_CHANNELS),
  };
  const contactOf = (
    channel: keyof typeof CHANNEL_CONTACTS
  ): string | undefined =>
    (channels[channel] && company[CHANNEL_CONTACTS[channel]]) || undefined;
  return {
    ...presentListing(company),
    accepting,
    plan: standing.plan,
    isOwn: company.ownerUserId === viewer.userId,
    channels,
    contactPhone: contactOf('call'),
    contactPhoneExtension:
      (channels.call && company.contactPhoneExtension) || undefined,
    contactEmail: contactOf('email'),
    smsNumber: contactOf('sms'),
    greetings: accepting
      ? await listGreetings(platform, mailbox, viewer, 'callers')
      : [],
  };
}

/** What the link shows before sign-in: no greeting and no contact details. */
export async function findCompanyPreview(
  platform: Platform,
  slug: string
): Promise<CompanyPreview | null> {
  const mailbox = await findBySlug(platform, slug);
  if (!mailbox?.standing) return null;
  const { company, standing } = mailbox;
  const hasCategories = standing.running && standing.plan === 'tree';
  const greetings = hasCategories
    ? await listGreetings(platform, mailbox, NOBODY, 'callers')
    : [];
  return {
    ...presentListing(company),
    accepting: standing.running,
    categories: greetings.map(({ id, categoryName }) => ({
      id,
      name: categoryName ?? '',
    })),
  };
}
