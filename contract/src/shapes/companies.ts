import { z } from 'zod';
import {
  readCity,
  readCompanyName,
  readEmail,
  readServiceType,
  readSlug,
  readState,
} from '../fields';
import { readBusinessPhone, readUsPhone } from '../phone';
import { clearableField, field, pageQuery } from './common';
import { greetingShape } from './greetings';
import { planShape } from './subscriptions';

export const channelsShape = z.object({
  call: z.boolean(),
  email: z.boolean(),
  sms: z.boolean(),
  video: z.boolean(),
});

export const listingShape = z.object({
  id: z.string(),
  slug: z.string(),
  name: z.string(),
  serviceType: z.string(),
  city: z.string(),
  state: z.string(),
  logoUrl: z.string().nullable(),
  logoAspect: z
    .number()
    .optional()
    .describe("The logo's width over its height"),
});

/** A company as its owner sees it. */
export const companyShape = listingShape.extend({
  ownerUserId: z.string(),
  contactPhone: z.string().nullable(),
  contactPhoneExtension: z.string().nullable(),
  contactEmail: z.string().nullable(),
  smsNumber: z.string().nullable(),
  channels: channelsShape,
  listed: z.boolean(),
  qrCodeUrl: z.string(),
  signUrl: z.string().describe('A page to print, with the QR code'),
});

export const companyPageShape = listingShape.extend({
  accepting: z.boolean(),
  plan: planShape,
  isOwn: z.boolean(),
  channels: channelsShape,
  contactPhone: z.string().optional(),
  contactPhoneExtension: z.string().optional(),
  contactEmail: z.string().optional(),
  smsNumber: z.string().optional(),
  greetings: z.array(greetingShape),
});

export const saveCompanyBody = z
  .object({
    name: field(readCompanyName),
    slug: field(readSlug),
    serviceType: field(readServiceType),
    city: field(readCity),
    state: field(readState),
    contactPhone: clearableField(readBusinessPhone),
    contactPhoneExtension: z
      .string()
      .regex(/^\d{1,10}$/, 'Use up to 10 digits.')
      .nullable()
      .describe('Goes with contactPhone, unless that holds one'),
    contactEmail: clearableField(readEmail),
    smsNumber: clearableField(readUsPhone),
    channels: channelsShape.partial(),
    listed: z.boolean(),
  })
  .partial();

export const directoryQuery = pageQuery.extend({
  q: z.string().max(200).optional(),
});
