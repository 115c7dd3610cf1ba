import staticFiles from '@fastify/static';
import { Refusal } from '@voicemail/contract';
import type { FastifyReply } from 'fastify';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Config } from '../config';
import type { Api } from './api';

export const SAMPLE_CLIP_PATH = '/sample-clip.mp4';

const HASHED_NAME = /[.-][0-9a-f]{20,}[.@]/;

// A company's link is the directory's to serve. Links get retyped in capitals.
const APP_PAGES = ['/', '/app/*', '/t/*', '/T/*'];

export const PUBLIC_FILE = {
  config: { access: 'public' },
  schema: { hide: true },
} as const;

/** Sends the web app's HTML, with other markup between its `head` and `body` marks. */
export async function sendAppPage(
  reply: FastifyReply,
  { webDir }: Config,
  parts: Record<'head' | 'body', string>
): Promise<FastifyReply> {
  if (!existsSync(webDir)) throw new Refusal('not_found');
  const template = await readFile(join(webDir, 'index.html'), 'utf8');
  const page = template.replace(
    /<!-- (head|body) -->.*?<!-- \/\1 -->/gs,
    (_usual, name: 'head' | 'body') => parts[name]
  );
  void reply
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-cache', vary: 'accept-encoding' });
  return reply.request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipSync(page))
    : reply.send(page);
}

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

  for (const page of APP_PAGES) {
    api.get(page, PUBLIC_FILE, (_request, reply) =>
      reply.sendFile('index.html')
    );
  }
  api.get<{ Params: { '*': string } }>('/*', PUBLIC_FILE, (request, reply) =>
    reply.sendFile(request.params['*'])
  );
}
