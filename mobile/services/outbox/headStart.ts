import { bytesInRanges, type DeclaredVideo } from '@voicemail/contract';
import { sleep } from '../../utils/waiting';
import { ClipUnreadableError, type LocalClip } from '../clips/clipTypes';
import { checksumOf, newSealKey } from '../upload/seal';
import { uploadMissingParts } from '../upload/upload';
import type { Draft } from './records';
import type { OutboxStore } from './store';
import type { OutboxPorts } from './types';

/** So that a false start costs no data. */
const LEAST_SECONDS = 10;
/** Any recording fits. A larger file from the gallery is too much data to spend on a guess. */
const MOST_BYTES = 256 * 1024 * 1024;
const REST_AFTER_FAILURE_MS = 2_000;

/** The upload of one draft in this tab. */
interface DraftUpload {
  controller: AbortController;
  /** As the server last described it. */
  video?: DeclaredVideo;
  /** The last pass in line, and whether it has yet to begin. */
  lastPass: Promise<void>;
  isPassWaiting: boolean;
}

function confirmedBytesOf({ video }: DraftUpload): number {
  return bytesInRanges(video?.received ?? []);
}

/**
 * Uploads a draft while it is filmed and previewed, sealed under a key that
 * only Send hands over. It is only a saving, so it keeps its failures to
 * itself: the send uploads whatever is missing.
 */
export class HeadStart {
  private readonly uploads = new Map<string, DraftUpload>();
  private checksum?: { of: string; value: Promise<string> };

  constructor(
    private readonly ports: OutboxPorts,
    private readonly store: OutboxStore
  ) {}

  /** Call it when more of a draft is stored, and when one is finished or opened. */
  draftChanged = (id: string): void => {
    if (!this.ports.headStart) return;
    const upload = this.uploads.get(id) ?? {
      controller: new AbortController(),
      lastPass: Promise.resolve(),
      isPassWaiting: false,
    };
    this.uploads.set(id, upload);
    if (upload.isPassWaiting) return;
    upload.isPassWaiting = true;
    upload.lastPass = upload.lastPass.then(async () => {
      upload.isPassWaiting = false;
      const before = confirmedBytesOf(upload);
      await this.uploadStoredBytes(id, upload).catch(async () => {
        const moved = confirmedBytesOf(upload) > before;
        if (upload.controller.signal.aborted) return;
        // A preview brings no more chunks, so nothing else would resume it.
        if (moved) return this.draftChanged(id);
        upload.video = undefined;
        await sleep(this.ports.clock, REST_AFTER_FAILURE_MS);
      });
    });
  };

  /** Deletes what was uploaded. If that fails, the server erases it in a day. */
  draftDiscarded = ({ id, headStart }: Draft): void => {
    const stopped = this.stop(id);
    if (!headStart) return;
    // After the last pass, whose declaration would otherwise bring the video back.
    stopped
      .then(() => this.ports.api.deleteVideo(headStart.videoId))
      .catch(() => undefined);
  };

  async stop(id: string): Promise<void> {
    const upload = this.uploads.get(id);
    this.uploads.delete(id);
    upload?.controller.abort();
    await upload?.lastPass;
  }

  stopAll(): void {
    for (const id of this.uploads.keys()) void this.stop(id);
  }

  /** The latest is remembered, since it is worked out during the preview. */
  checksumOf(clip: Pick<LocalClip, 'id' | 'sizeBytes'>): Promise<string> {
    const of = `${clip.id} ${clip.sizeBytes}`;
    const read = async (): Promise<string> => {
      const bytes = await this.ports.headStart?.readClip(clip.id);
      if (bytes?.size !== clip.sizeBytes) throw new ClipUnreadableError();
      return checksumOf(bytes);
    };
    if (this.checksum?.of !== of) this.checksum = { of, value: read() };
    return this.checksum.value.catch(() => {
      this.checksum = undefined;
      throw new ClipUnreadableError();
    });
  }

  private mayUpload(): boolean {
    const { headStart, device } = this.ports;
    // A real send has the uplink to itself.
    const isBusy = this.store
      .storedSends()
      .some(({ clip, state }) => clip && state.status === 'sending');
    const isAllowed = !!headStart?.isPossible() && headStart.isOn();
    return isAllowed && device.isOnline() && !isBusy;
  }

  private async uploadStoredBytes(
    id: string,
    upload: DraftUpload
  ): Promise<void> {
    const { api, clock, files, records, newId } = this.ports;
    const { signal } = upload.controller;
    if (signal.aborted || !this.mayUpload()) return;
    const clip = { id, sizeBytes: await files.measure(id) };
    if (clip.sizeBytes > MOST_BYTES) return;

    const { draft } = await records.change(id, record => {
      if (!record.draft || record.draft.headStart) return record;
      const { clip, startedAt } = record.draft;
      const seconds = clip.durationSec ?? (clock.now() - startedAt) / 1000;
      if (seconds < LEAST_SECONDS) return record;
      const headStart = { videoId: newId(), sealKey: newSealKey() };
      return { draft: { ...record.draft, headStart } };
    });
    if (!draft?.headStart || signal.aborted) return;
    const { videoId, sealKey } = draft.headStart;
    const isFinished = draft.clip.durationSec !== null;
    if (isFinished) this.checksumOf(clip).catch(() => undefined);

    const video =
      upload.video ?? (await api.declareVideo({ id: videoId, sealed: true }));
    await uploadMissingParts(this.ports, {
      clip,
      video,
      sealKey,
      signal,
      onConfirmed: received => void (upload.video = { ...video, received }),
    });
  }
}
