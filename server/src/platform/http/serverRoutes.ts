import {
  ANDROID_SIGN_IN_PATH,
  Refusal,
  WEB_APP_PREFIXES,
} from '@voicemail/contract';
import { serverInfoShape } from '@voicemail/contract/shapes';
import { z } from 'zod';
import { createHealthCheck } from '../health';
import { isMailOn } from '../mail';
import type { Platform } from '../open';
import type { Api } from './api';
import { plainPage } from './plainPage';
import { PUBLIC_FILE, SAMPLE_CLIP_PATH } from './webApp';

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

  api.get('/.well-known/apple-app-site-association', PUBLIC_FILE, async () => {
    if (iosAppIds.length === 0) throw new Refusal('not_found');
    const components = APP_LINK_PREFIXES.map(prefix => ({ '/': `${prefix}*` }));
    return { applinks: { details: [{ appIDs: iosAppIds, components }] } };
  });

  api.get('/.well-known/assetlinks.json', PUBLIC_FILE, async () => {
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

// Google's answer is in the fragment, which only a script can read. An intent
// has a fragment of its own, so the answer moves to its query.
const HAND_TO_APP_SCRIPT = `
const answer = new URLSearchParams(location.hash.slice(1));
const link = document.querySelector('a');
link.href = link.getAttribute('href').replace('#', () => '?' + answer + '#');
history.replaceState(null, '', location.pathname);
`;

/**
 * Android opens the app at this path by itself once the App Link is verified.
 * When the browser keeps it instead, an intent that names our package goes on.
 */
function addAndroidSignInReturn(api: Api, { config }: Platform): void {
  const { androidApp } = config;
  if (!androidApp) return;
  const scriptUrl = `${ANDROID_SIGN_IN_PATH}.js`;

  api.get(scriptUrl, PUBLIC_FILE, (_request, reply) =>
    reply.type('text/javascript').send(HAND_TO_APP_SCRIPT)
  );
  api.get(ANDROID_SIGN_IN_PATH, PUBLIC_FILE, ({ publicOrigin }, reply) => {
    const { host } = new URL(publicOrigin);
    const href = `intent://${host}${ANDROID_SIGN_IN_PATH}#Intent;scheme=https;package=${androidApp.packageName};end`;
    return reply.type('text/html; charset=utf-8').send(
      plainPage({
        title: 'Almost there',
        text: 'Go back to the app to finish signing in.',
        link: { label: 'Open Video Voicemail', href },
        scriptUrl,
      })
    );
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
      mailOn: isMailOn(settings),
      prices: settings.prices,
      sampleClipUrl: settings.sampleClipPath && SAMPLE_CLIP_PATH,
      publicUrl: request.publicOrigin,
    })
  );

  api.get('/openapi.json', { config, schema: { hide: true } }, async () =>
    api.swagger()
  );

  addAppLinks(api, platform);
  addAndroidSignInReturn(api, platform);
}
