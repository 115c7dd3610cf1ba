import { LIMITS, Refusal, companyPath } from '@voicemail/contract';
import {
  companyShape,
  idParams,
  saveCompanyBody,
} from '@voicemail/contract/shapes';
import { and } from 'drizzle-orm';
import { actAs } from '../accounts';
import type { Api, Platform } from '../platform';
import { readLogo, setLogo } from './logo';
import { reencodeLogo } from './logoImage';
import { presentCompany } from './present';
import { requireOwnCompany, saveCompany } from './profile';
import { drawQrCode } from './qrCode';
import { isReachable } from './reach';
import { drawSign } from './sign';
import { hasSlug, slugParams, unknownCompanyRefusal } from './slugs';
import { companies, type CompanyRow } from './tables';

const config = { access: 'public' } as const;
const response = { 200: companyShape };

export async function registerCompanies(
  api: Api,
  platform: Platform
): Promise<void> {
  api.get(
    '/me/company',
    { schema: { summary: "The user's own company", response } },
    async ({ userId }) =>
      presentCompany(await requireOwnCompany(platform.db, userId))
  );

  api.put(
    '/me/company',
    {
      schema: {
        summary: 'Create the company, or change the fields that are given',
        body: saveCompanyBody,
        response,
      },
    },
    async ({ viewer, body }) =>
      presentCompany(
        await actAs(platform, viewer, acting => saveCompany(acting, body))
      )
  );

  async function requireLink(
    slug: string,
    origin: string
  ): Promise<{ company: CompanyRow; link: string }> {
    const [company] = await platform.db
      .select()
      .from(companies)
      .where(and(hasSlug(slug), isReachable(platform.config)));
    if (!company?.slug) throw unknownCompanyRefusal();
    return { company, link: origin + companyPath(company.slug) };
  }

  api.get(
    '/companies/:slug/qr.png',
    {
      config,
      schema: {
        summary: "A QR code of the company's link",
        params: slugParams,
      },
    },
    async ({ params, publicOrigin }, reply) => {
      const { link } = await requireLink(params.slug, publicOrigin);
      return reply.type('image/png').send(await drawQrCode(link));
    }
  );

  api.get(
    '/companies/:slug/sign',
    {
      config,
      schema: { summary: 'A sign to print, as HTML', params: slugParams },
    },
    async ({ params, publicOrigin }, reply) => {
      const { company, link } = await requireLink(params.slug, publicOrigin);
      if (!company.openUntil) throw unknownCompanyRefusal();
      return reply
        .type('text/html; charset=utf-8')
        .send(drawSign(company, link));
    }
  );

  // In a scope of their own, so that no other route takes raw bytes.
  await api.register(async (scope: Api) => addLogoRoutes(scope, platform));
}

function addLogoRoutes(api: Api, platform: Platform): void {
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body)
  );

  api.put(
    '/me/company/logo',
    {
      bodyLimit: LIMITS.logoBytes,
      schema: { summary: 'Set the logo from raw image bytes', response },
    },
    async ({ viewer, body }) => {
      await requireOwnCompany(platform.db, viewer.userId);
      // Given a string, sharp would open the file of that name.
      if (!Buffer.isBuffer(body)) {
        throw new Refusal('invalid', "logo: Send the picture's own bytes.");
      }
      const image = await reencodeLogo(viewer.userId, body);
      return presentCompany(
        await actAs(platform, viewer, acting => setLogo(acting, image))
      );
    }
  );

  api.delete(
    '/me/company/logo',
    { schema: { summary: 'Remove the logo', response } },
    async ({ viewer }) =>
      presentCompany(
        await actAs(platform, viewer, acting => setLogo(acting, null))
      )
  );

  api.get(
    '/logos/:id/logo.webp',
    {
      config,
      schema: { summary: "A company's logo", params: idParams },
    },
    async ({ params }, reply) => {
      const image = await readLogo(platform.db, params.id);
      return reply
        .type('image/webp')
        .header('cache-control', 'private, max-age=86400, immutable')
        .send(image);
    }
  );
}
