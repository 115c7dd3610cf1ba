import { z } from 'zod';
import { readDisplayName } from '../fields';
import { readUsPhone } from '../phone';
import { field, instantShape } from './common';
import { planShape } from './subscriptions';

export const roleShape = z.enum(['caller', 'holder']);

export const userShape = z.object({
  id: z.string(),
  role: roleShape,
  displayName: z.string(),
  phone: z.string().nullable().describe('E.164; null until the user gives it'),
  email: z
    .string()
    .nullable()
    .describe('The address that Google verified at the last sign-in'),
  emailNotices: z.boolean().describe('Whether unread messages cause a mail'),
  createdAt: instantShape,
});

export const signInBody = z.object({
  idToken: z.string().min(1),
  nonce: z.string().optional(),
  pairingCode: z.string().optional(),
});

export const signInShape = z.object({ token: z.string(), user: userShape });

export const updateUserBody = z
  .object({
    displayName: field(readDisplayName),
    phone: field(readUsPhone),
    role: roleShape,
    emailNotices: z.boolean(),
  })
  .partial();

export const registerDeviceBody = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/),
  platform: z.enum(['ios', 'android', 'web']),
});

export const serverInfoShape = z.object({
  localMode: z.boolean(),
  pairingRequired: z.boolean(),
  googleWebClientId: z.string().nullable(),
  testPurchases: z.boolean(),
  mailOn: z.boolean().describe('Whether this server sends mail'),
  operatorContact: z.string().nullable(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  prices: z.record(planShape, z.string().nullable()),
  sampleClipUrl: z.string().nullable().describe('Set in the demo only'),
  publicUrl: z.string().describe('The origin of links that people share'),
});

/** The newest message of a thread that waits to be read, as a notification tells it. */
export const unreadMessageShape = z.object({
  threadId: z.string(),
  messageId: z.string(),
  senderName: z.string(),
  kind: z.enum(['video', 'text']),
  createdAt: instantShape,
});
