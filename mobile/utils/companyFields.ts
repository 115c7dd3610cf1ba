import {
  CHANNEL_CONTACTS,
  type Company,
  dialString,
  formatUsPhone,
  isBlank,
  readCity,
  readCompanyName,
  readEmail,
  readServiceType,
  readSlug,
  readState,
  type SaveCompanyBody,
} from '@voicemail/contract';
import { readBusinessPhone, readUsPhone } from '@voicemail/contract/phone';
import { fieldProblems } from './fieldProblems';
import { optionalRule } from './optionalRule';

const PROFILE_RULES = {
  name: readCompanyName,
  serviceType: readServiceType,
  city: readCity,
  state: readState,
};

const TEXT_RULES = {
  ...PROFILE_RULES,
  slug: readSlug,
  contactPhone: optionalRule(readBusinessPhone),
  contactEmail: optionalRule(readEmail),
  smsNumber: optionalRule(readUsPhone),
};

export type TextName = keyof typeof TEXT_RULES;

export const FIELD_LABELS: Record<TextName | 'logo', string> = {
  logo: 'Logo',
  name: 'Company name',
  serviceType: 'Service type',
  city: 'City',
  state: 'State',
  slug: 'Direct link',
  contactPhone: 'Business phone',
  contactEmail: 'Email address',
  smsNumber: 'SMS number',
};

export type Channel = keyof typeof CHANNEL_CONTACTS;
export type CompanyValues = Record<TextName, string> &
  Record<Channel | 'listed', boolean>;
export type CompanyProblems = Partial<Record<TextName, string>>;

export function companyValues(company: Company | null): CompanyValues {
  return {
    name: company?.name ?? '',
    serviceType: company?.serviceType ?? '',
    city: company?.city ?? '',
    state: company?.state ?? '',
    slug: company?.slug ?? '',
    contactPhone: formatUsPhone(
      dialString(company?.contactPhone ?? '', company?.contactPhoneExtension)
    ),
    contactEmail: company?.contactEmail ?? '',
    smsNumber: company?.smsNumber ?? '',
    call: company?.channels.call ?? false,
    email: company?.channels.email ?? false,
    sms: company?.channels.sms ?? false,
    listed: company?.listed ?? true,
  };
}

/** A new company needs only its profile. The server makes up its link. */
export function companyProblems(
  values: CompanyValues,
  isNew: boolean
): CompanyProblems {
  return isNew
    ? fieldProblems(PROFILE_RULES, values)
    : fieldProblems(TEXT_RULES, values);
}

export function hasContact(values: CompanyValues, channel: Channel): boolean {
  return !isBlank(values[CHANNEL_CONTACTS[channel]]);
}

/** Only what was edited, so that a change made on another device survives. */
export function companyChanges(
  saved: CompanyValues,
  edits: Partial<CompanyValues>
): SaveCompanyBody {
  const { call, email, sms, ...fields } = edits;
  const values = { ...saved, ...edits };
  return {
    ...fields,
    channels: {
      call: call && hasContact(values, 'call'),
      email: email && hasContact(values, 'email'),
      sms: sms && hasContact(values, 'sms'),
    },
  };
}

/** Names the fields, since they may be far from the Save button. */
export function summarizeProblems(
  problems: CompanyProblems
): string | undefined {
  const labels = Object.entries(FIELD_LABELS)
    .filter(([name]) => name in problems)
    .map(([, label]) => label);
  return labels.length > 0
    ? `Not saved. Check: ${labels.join(', ')}.`
    : undefined;
}
