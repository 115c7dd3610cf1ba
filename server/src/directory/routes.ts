import { type CompanyPreview, readCompanyLink } from '@voicemail/contract';
import {
  companyPageShape,
  companyPreviewShape,
  directoryQuery,
  listingShape,
  pageShape,
} from '@voicemail/contract/shapes';
import { slugParams, unknownCompanyRefusal } from '../companies';
import type { Api, Platform } from '../platform';
import { PUBLIC_FILE, sendAppPage } from '../platform/http/webApp';
import { drawCard } from './card';
import { findCompanyPreview, readCompanyPage } from './companyPage';
import { drawLinkPage } from './linkPage';
import { listCompanies } from './listings';
import { reindexNames } from './reindex';

export function registerDirectory(api: Api, platform: Platform): void {
  platform.sweeps.catchUp('search index', () => reindexNames(platform.db));

  api.get(
    '/companies',
    {
      schema: {
        summary: 'Browse the directory, or search it by name',
        querystring: directoryQuery,
        response: { 200: pageShape(listingShape) },
      },
    },
    ({ query }) => listCompanies(platform, query)
  );

  api.get(
    '/companies/:slug',
    {
      schema: {
        summary: "A company's page, by its present or an earlier slug",
        params: slugParams,
        response: { 200: companyPageShape },
      },
    },
    ({ viewer, params }) => readCompanyPage(platform, viewer, params.slug)
  );

  addLinkRoutes(api, platform);
}

/** All that a company's link needs before sign-in. */
function addLinkRoutes(api: Api, platform: Platform): void {
  const config = { access: 'public' } as const;
  async function requirePreview(slug: string): Promise<CompanyPreview> {
    const company = await findCompanyPreview(platform, slug);
    if (!company) throw unknownCompanyRefusal();
    return company;
  }

  // Links get retyped in capitals.
  for (const route of ['/c/*', '/C/*']) {
    api.get(route, PUBLIC_FILE, async ({ url, publicOrigin }, reply) => {
      const link = readCompanyLink(url);
      if (!link) return reply.callNotFound();
      const company = await findCompanyPreview(platform, link.slug);
      const parts = drawLinkPage(link, company, publicOrigin);
      return sendAppPage(
        reply.code(company ? 200 : 404),
        platform.config,
        parts
      );
    });
  }

  api.get(
    '/companies/:slug/preview',
    {
      config,
      schema: {
        summary: "What a company's link shows before sign-in",
        params: slugParams,
        response: { 200: companyPreviewShape },
      },
    },
    ({ params }) => requirePreview(params.slug)
  );

  api.get(
    '/companies/:slug/card.png',
    {
      config,
      schema: {
        summary: "The picture that previews a company's link",
        params: slugParams,
      },
    },
    async ({ params }, reply) => {
      const company = await requirePreview(params.slug);
      const card = await drawCard(platform.db, company);
      return reply
        .type('image/png')
        .header('cache-control', 'public, max-age=3600')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(card);
    }
  );
}
