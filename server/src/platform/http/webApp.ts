import staticFiles from '@fastify/static';
import { WEB_APP_PREFIXES } from '@voicemail/contract';
import { existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import type { Config } from '../config';
import type { Api } from './api';

export const SAMPLE_CLIP_PATH = '/sample-clip.mp4';

const HASHED_NAME = /[.-][0-9a-f]{20,}[.@]/;

const PUBLIC_FILE = {
  config: { access: 'public' },
  schema: { hide: true },
} as const;

export async function serveWebApp(api: Api, config: Config): Promise<void> {
  const { webDir, sampleClipPath } = config;
  const hasWebApp = existsSync(webDir);
  await api.register(staticFiles, {
    root: hasWebApp ? webDir : undefined,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(basename(path))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache'
      ),
  });

  if (sampleClipPath) {
    api.get(SAMPLE_CLIP_PATH, PUBLIC_FILE, (_request, reply) =>
      reply.sendFile(basename(sampleClipPath), dirname(sampleClipPath))
    );
  }
  if (!hasWebApp) return;

  for (const page of ['/', ...WEB_APP_PREFIXES.map(prefix => `${prefix}*`)]) {
    api.get(page, PUBLIC_FILE, (_request, reply) =>
      reply.sendFile('index.html')
    );
  }
  api.get<{ Params: { '*': string } }>('/*', PUBLIC_FILE, (request, reply) =>
    reply.sendFile(request.params['*'])
  );
}
