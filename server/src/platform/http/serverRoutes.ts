import { Refusal, WEB_APP_PREFIXES } from '@voicemail/contract';
import { serverInfoShape } from '@voicemail/contract/shapes';
import { z } from 'zod';
import { createHealthCheck } from '../health';
import type { Platform } from '../open';
import type { Api } from './api';
import { SAMPLE_CLIP_PATH } from './webApp';

// The web app's own pages, its sign-in return among them, stay in the browser.
const APP_LINK_PREFIXES = WEB_APP_PREFIXES.filter(prefix => prefix !== '/app/');

const config = { access: 'public' } as const;

const healthShape = z.object({
  healthy: z.boolean(),
  database: z.boolean(),
  storage: z.boolean(),
});

/** The two files that let a company's link open the installed app. */
function addAppLinks(api: Api, platform: Platform): void {
  const { iosAppIds, androidApp } = platform.config;
  const options = { config, schema: { hide: true } };

  api.get('/.well-known/apple-app-site-association', options, async () => {
    if (iosAppIds.length === 0) throw new Refusal('not_found');
    const components = APP_LINK_PREFIXES.map(prefix => ({ '/': `${prefix}*` }));
    return { applinks: { details: [{ appIDs: iosAppIds, components }] } };
  });

  api.get('/.well-known/assetlinks.json', options, async () => {
    if (!androidApp) throw new Refusal('not_found');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ];
  });
}

export function addServerRoutes(api: Api, platform: Platform): void {
  const checkHealth = createHealthCheck(platform);
  const settings = platform.config;

  api.get(
    '/health',
    {
      config,
      schema: {
        summary: 'Whether the database and the storage work right now',
        response: { 200: healthShape, 503: healthShape },
      },
    },
    async (_request, reply) => {
      const health = await checkHealth();
      return reply.code(health.healthy ? 200 : 503).send(health);
    }
  );

  api.get(
    '/server',
    {
      config,
      schema: {
        summary: 'What the app needs to know before sign-in',
        response: { 200: serverInfoShape },
      },
    },
    async request => ({
      localMode: settings.localMode,
      pairingRequired: settings.pairingCode !== null,
      googleWebClientId: settings.googleClientIds[0] ?? null,
      testPurchases: settings.testPurchases,
      operatorContact: settings.operatorContact,
      termsUrl: settings.termsUrl,
      privacyUrl: settings.privacyUrl,
      prices: settings.prices,
      sampleClipUrl: settings.sampleClipPath && SAMPLE_CLIP_PATH,
      publicUrl: request.publicOrigin,
    })
  );

  api.get('/openapi.json', { config, schema: { hide: true } }, async () =>
    api.swagger()
  );

  addAppLinks(api, platform);
}
