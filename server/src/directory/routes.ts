import {
  companyPageShape,
  directoryQuery,
  listingShape,
  pageShape,
} from '@voicemail/contract/shapes';
import { slugParams } from '../companies';
import type { Api, Platform } from '../platform';
import { readCompanyPage } from './companyPage';
import { listCompanies } from './listings';

export function registerDirectory(api: Api, platform: Platform): void {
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
}
