import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  openBusiness,
  signIn,
  startThread,
  uploadVideo,
} from '../../../../../testing/scenarios';
import { setStage } from '../../../../testing/videos/support';

const MINUTE_MS = 60_000;
const stage = setStage();

const fetchMedia = (url: string | null, headers = {}, method = 'GET') =>
  stage.stranger.call(method, url!, undefined, headers);
const statusOf = async (url: string | null) => (await fetchMedia(url)).status;

describe('a media URL', () => {
  it('needs no header, and names its type and private caching', async () => {
    const { playbackUrl, posterUrl } = await uploadVideo(stage.sender);
    expect(playbackUrl).toMatch(/^\/[^?]+\.mp4$/);
    expect(posterUrl).toMatch(/^\/[^?]+\.jpg$/);

    for (const [url, type] of [
      [playbackUrl, 'video/mp4'],
      [posterUrl, 'image/jpeg'],
    ] as const) {
      const whole = await fetchMedia(url);
      const head = await fetchMedia(url, {}, 'HEAD');
      for (const { status, headers } of [whole, head]) {
        expect(status).toBe(200);
        expect(headers).toMatchObject({
          'content-type': type,
          'content-length': String(whole.bytes.length),
          'accept-ranges': 'bytes',
          'cache-control': expect.stringMatching(/^private, max-age=\d+/),
        });
      }
      expect(head.bytes).toHaveLength(0);
      expect(
        (await fetchMedia(url, { 'if-none-match': whole.headers.etag })).status
      ).toBe(304);
    }
  });

  it('gives the same file as an attachment, for a download', async () => {
    const { playbackUrl, downloadUrl } = await uploadVideo(stage.sender);
    const [played, saved] = [
      await fetchMedia(playbackUrl),
      await fetchMedia(downloadUrl),
    ];
    expect(played.headers['content-disposition']).toBeUndefined();
    expect(saved.headers['content-disposition']).toBe('attachment');
    expect(saved.bytes.equals(played.bytes)).toBe(true);
  });

  it('answers Range as HTTP says', async () => {
    const { playbackUrl } = await uploadVideo(stage.sender);
    const {
      bytes: file,
      headers: { etag },
    } = await fetchMedia(playbackUrl);
    const size = file.length;

    for (const [range, start, end] of [
      ['bytes=0-1', 0, 2],
      ['bytes=0-', 0, size],
      ['bytes=100-199', 100, 200],
      [`bytes=${size - 1}-${size + 50}`, size - 1, size],
      ['bytes=-10', size - 10, size],
      [`bytes=-${size + 1}`, 0, size],
    ] as const) {
      const reply = await fetchMedia(playbackUrl, { range, 'if-range': etag });
      expect([reply.status, reply.headers['content-range']]).toEqual([
        206,
        `bytes ${start}-${end - 1}/${size}`,
      ]);
      expect(reply.bytes.equals(file.subarray(start, end))).toBe(true);
    }

    const past = await fetchMedia(playbackUrl, { range: `bytes=${size}-` });
    expect([past.status, past.headers['content-range']]).toEqual([
      416,
      `bytes */${size}`,
    ]);

    for (const headers of [
      { range: 'bytes=0-1,50-51' },
      { range: 'bytes=a-b' },
      { range: 'frames=0-1' },
      { range: 'bytes=0-1', 'if-range': '"another"' },
    ]) {
      const reply = await fetchMedia(playbackUrl, headers);
      expect([reply.status, reply.bytes.length]).toEqual([200, size]);
    }
  });

  it('gives 20 viewers at once the bytes that each asked for', async () => {
    const { playbackUrl } = await uploadVideo(stage.sender);
    const { bytes: file } = await fetchMedia(playbackUrl);
    const matches = Array.from({ length: 20 }, async (_, viewer) => {
      const { bytes } = await fetchMedia(playbackUrl, {
        range: `bytes=${viewer * 500}-`,
      });
      return bytes.equals(file.subarray(viewer * 500));
    });
    expect(await Promise.all(matches)).toEqual(Array(20).fill(true));
  });

  it('stays the same for an hour, works for one more, and then expires', async () => {
    const { server, sender } = stage;
    const { id, playbackUrl } = await uploadVideo(sender);
    const latestUrl = async () =>
      (await sender.ok('GET', `/videos/${id}`)).playbackUrl;

    server.clock.advance(55 * MINUTE_MS);
    expect(await latestUrl()).toBe(playbackUrl);
    server.clock.advance(60 * MINUTE_MS);
    expect(await latestUrl()).not.toBe(playbackUrl);
    expect(await statusOf(playbackUrl)).toBe(200);
    server.clock.advance(6 * MINUTE_MS);
    expect(await statusOf(playbackUrl)).toBe(403);
    expect(await statusOf(await latestUrl())).toBe(200);
  });

  it('is refused when any part of it is changed', async () => {
    const { server, sender } = stage;
    const [video, other] = [
      await uploadVideo(sender),
      await uploadVideo(sender),
    ];
    const theirs = await uploadVideo(await signIn(server.url));
    const url = video.playbackUrl!;
    const signInOf = (of: string) => of.split('/').at(-3)!;
    for (const changed of [
      url.replace(video.id, other.id),
      url.replace(video.copyId!, other.copyId!),
      url.replace(signInOf(url), signInOf(theirs.playbackUrl!)),
      url.replace('/watch/', '/download/'),
      url.replace(/\/(\d+)\//, '/9$1/'),
      url.replace('.mp4', 'A.mp4'),
      video.posterUrl!.replace('.jpg', '.mp4'),
    ]) {
      expect(await statusOf(changed)).toBe(404);
    }
  });
});

describe('a media URL that was already handed out', () => {
  async function sendToBusiness() {
    const business = await openBusiness(stage.server.url);
    const { id } = await startThread(stage.sender, business);
    const { items } = await business.holder.ok(
      'GET',
      `/threads/${id}/messages`
    );
    const page = await stage.sender.ok(
      'GET',
      `/companies/${business.company.slug}`
    );
    const urls = {
      message: items[0].video.playbackUrl,
      greeting: page.greetings[0].video.playbackUrl,
    };
    expect([
      await statusOf(urls.message),
      await statusOf(urls.greeting),
    ]).toEqual([200, 200]);
    return { ...business, urls };
  }

  it("stops with the sign-in that asked for it, while another device's goes on", async () => {
    const name = randomUUID();
    const [phone, laptop] = [
      await signIn(stage.server.url, name),
      await signIn(stage.server.url, name),
    ];
    const onPhone = await uploadVideo(phone);
    const onLaptop = await laptop.ok('GET', `/videos/${onPhone.id}`);
    await phone.ok('DELETE', '/auth/session');
    for (const url of ['playbackUrl', 'posterUrl', 'downloadUrl'] as const) {
      expect(await statusOf(onPhone[url])).toBe(404);
      expect(await statusOf(onLaptop[url])).toBe(200);
    }
  });

  it("stops when the video's owner or its viewer is deleted", async () => {
    const { urls } = await sendToBusiness();
    await stage.sender.ok('DELETE', '/me');
    expect(await statusOf(urls.message)).toBe(404);
    expect(await statusOf(urls.greeting)).toBe(404);
  });

  it('stops for a caller, but not for the owner, when the greeting is no longer on show', async () => {
    const { holder, urls } = await sendToBusiness();
    const { currentPeriodEnd } = await holder.ok(
      'PATCH',
      '/me/company/subscription',
      { renews: false }
    );
    stage.server.clock.set(
      new Date(Date.parse(currentPeriodEnd) - 5 * MINUTE_MS)
    );
    const { slug } = await holder.ok('GET', '/me/company');
    const page = await stage.sender.ok('GET', `/companies/${slug}`);
    const own = await holder.ok('GET', '/greetings');
    expect(await statusOf(urls.greeting)).toBe(403);
    expect(await statusOf(page.greetings[0].video.playbackUrl)).toBe(200);

    stage.server.clock.advance(10 * MINUTE_MS);
    expect(await statusOf(page.greetings[0].video.playbackUrl)).toBe(404);
    expect(await statusOf(own.items[0].video.playbackUrl)).toBe(200);
  });
});
