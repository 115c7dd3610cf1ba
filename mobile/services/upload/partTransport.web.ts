import axios from 'axios';
import { Unreachable } from '../../utils/failures';
import { resolveUrl } from '../../utils/resolveUrl';
import { readClipBlob } from '../clips/clipFiles.web';
import { ClipUnreadableError } from '../clips/clipTypes';
import { sealPart } from './seal';
import type { PartTransport } from './upload';

export const partTransport: PartTransport = {
  // The second part keeps the link busy while the server stores the first.
  partsAtOnce: 2,
  runsInBackground: false,
  async put({ clip, range, sealKey, url, headers, signal, onProgress }) {
    const whole = await readClipBlob(clip.id);
    if (whole.size < clip.sizeBytes) throw new ClipUnreadableError();
    const bytes = whole.slice(...range);
    try {
      const body = sealKey ? await sealPart(sealKey, range[0], bytes) : bytes;
      const reply = await axios.put<string>(resolveUrl(url), body, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      const retryAfter = reply.headers['retry-after'];
      return { status: reply.status, body: reply.data, retryAfter };
    } catch {
      // A browser reports a Blob whose file is gone as a network error.
      const firstByte = bytes.slice(0, 1).arrayBuffer();
      const isReadable = await firstByte.catch(() => false);
      throw isReadable ? new Unreachable() : new ClipUnreadableError();
    }
  },
};
