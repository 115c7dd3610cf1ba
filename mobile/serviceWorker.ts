// Keeps the web app's own files for a start with no network, and shows its
// notifications. API and media requests never pass through it.
import { threadPath, WEB_APP_PREFIXES } from '@voicemail/contract';
import type { WorkerRequest } from './services/push/workerMessages';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build, so that each release is a new worker. */
declare const APP_SHELL: { version: string; files: string[] };

const CACHE_PREFIX = 'app-shell-';
const CACHE_NAME = CACHE_PREFIX + APP_SHELL.version;
const PAGE_TIMEOUT_MS = 4_000;

async function saveRelease(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(APP_SHELL.files);
  await self.skipWaiting();
}

async function dropOlderReleases(): Promise<void> {
  for (const name of await caches.keys()) {
    if (name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME) {
      await caches.delete(name);
    }
  }
  await self.clients.claim();
}

function savedFile(path: string): Promise<Response | undefined> {
  return caches.match(path, { cacheName: CACHE_NAME, ignoreVary: true });
}

/** The server's page comes first, so that a new release shows at once. */
async function loadPage(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const prompt = await Promise.race([
    fresh.catch(() => undefined),
    new Promise<undefined>(resolve => setTimeout(resolve, PAGE_TIMEOUT_MS)),
  ]);
  if (prompt && prompt.status < 500) return prompt;
  return (await savedFile('/')) ?? fresh;
}

async function serveTab(request: WorkerRequest, tabId: string): Promise<void> {
  const { accountKey } = request;
  if (request.type === 'show') {
    const { title, body, threadId } = request.message;
    const options = {
      body,
      icon: '/icon-192.png',
      // A thread's newest notification replaces its older one, and alerts again.
      tag: `${accountKey}/${threadId}`,
      renotify: true,
      data: { tabId, threadId },
    };
    return self.registration.showNotification(title, options);
  }
  for (const shown of await self.registration.getNotifications()) {
    const { threadId = shown.data.threadId } = request;
    if (shown.tag === `${accountKey}/${threadId}`) shown.close();
  }
}

/** Tabs can be different users, so a tap goes to the tab that was notified. */
async function followTap({ data }: Notification): Promise<void> {
  const { tabId, threadId } = data;
  const tab = await self.clients.get(tabId);
  if (tab instanceof WindowClient) {
    if (threadId) tab.postMessage(threadId);
    await tab.focus();
  } else {
    await self.clients.openWindow(threadId ? threadPath(threadId) : '/');
  }
}

self.addEventListener('install', event => event.waitUntil(saveRelease()));
self.addEventListener('activate', event =>
  event.waitUntil(dropOlderReleases())
);

self.addEventListener('fetch', event => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  const isAppPage =
    pathname === '/' ||
    WEB_APP_PREFIXES.some(path => pathname.startsWith(path));
  if (request.mode === 'navigate') {
    if (isAppPage) event.respondWith(loadPage(request));
  } else if (APP_SHELL.files.includes(pathname)) {
    event.respondWith(savedFile(pathname).then(file => file ?? fetch(request)));
  }
});

self.addEventListener('message', event => {
  if (event.source instanceof Client) {
    event.waitUntil(serveTab(event.data, event.source.id));
  }
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(followTap(event.notification));
});
