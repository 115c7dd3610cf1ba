import type { Channels, Company, Listing } from '@voicemail/contract';
import type { CompanyRow } from './tables';

type ListingRow = Pick<
  CompanyRow,
  'id' | 'slug' | 'name' | 'serviceType' | 'city' | 'state' | 'logoId'
> & { logoAspect?: number };

export function logoUrlOf(company: Pick<CompanyRow, 'logoId'>): string | null {
  return company.logoId && `/logos/${company.logoId}/logo.webp`;
}

export function channelsOf(company: CompanyRow): Channels {
  return {
    call: company.callChannel,
    email: company.emailChannel,
    sms: company.smsChannel,
    video: true,
  };
}

export function presentListing(company: ListingRow): Listing {
  return {
    id: company.id,
    slug: company.slug ?? '',
    name: company.name,
    serviceType: company.serviceType,
    city: company.city,
    state: company.state,
    logoUrl: logoUrlOf(company),
    logoAspect: company.logoAspect,
  };
}

export function presentCompany(company: CompanyRow): Company {
  return {
    ...presentListing(company),
    ownerUserId: company.ownerUserId ?? '',
    contactPhone: company.contactPhone,
    contactPhoneExtension: company.contactPhoneExtension,
    contactEmail: company.contactEmail,
    smsNumber: company.smsNumber,
    channels: channelsOf(company),
    listed: company.listed,
    qrCodeUrl: `/companies/${company.slug}/qr.png`,
    signUrl: `/companies/${company.slug}/sign`,
  };
}
