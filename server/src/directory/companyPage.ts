import {
  CHANNEL_CONTACTS,
  type CompanyPage,
  type CompanyPreview,
} from '@voicemail/contract';
import {
  channelsOf,
  hasSlug,
  presentListing,
  unknownCompanyRefusal,
} from '../companies';
import { listGreetings } from '../greetings';
import type { Platform, Viewer } from '../platform';
import { findMailbox } from '../subscriptions';

/** With no sign-in, a viewer gets no media URLs. */
const NOBODY: Viewer = { userId: '' };
const NO_OTHER_CHANNELS = { call: false, email: false, sms: false };

/** What callers see. The owner gets the same, as a preview. */
export async function readCompanyPage(
  platform: Platform,
  viewer: Viewer,
  slug: string
): Promise<CompanyPage> {
  const mailbox = await findMailbox(platform, platform.db, hasSlug(slug));
  if (!mailbox?.standing) throw unknownCompanyRefusal();
  const { company, standing } = mailbox;
  const accepting = standing.running;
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
  const mailbox = await findMailbox(platform, platform.db, hasSlug(slug));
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
