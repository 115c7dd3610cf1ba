import axios from 'axios';
import { Unreachable } from '../../utils/failures';
import { resolveUrl } from '../../utils/resolveUrl';
import { readClipBlob } from '../clips/clipFiles.web';
import { ClipUnreadableError } from '../clips/clipTypes';
import { partHeaders, type PartTransport } from './ports';
import { sealPart } from './seal';

async function isReadable(blob: Blob): Promise<boolean> {
  return blob
    .slice(0, 1)
    .arrayBuffer()
    .then(
      () => true,
      () => false
    );
}

export const partTransport: PartTransport = {
  // The second part keeps the link busy while the server stores the first.
  partsAtOnce: 2,
  runsInBackground: false,
  async put(part) {
    const whole = await readClipBlob(part.clip.id);
    if (whole.size < part.clip.sizeBytes) throw new ClipUnreadableError();
    const bytes = whole.slice(...part.range);
    try {
      const { status, data, headers } = await axios.put<string>(
        resolveUrl(part.uploadUrl),
        part.sealKey
          ? await sealPart(part.sealKey, part.range[0], bytes)
          : bytes,
        {
          headers: partHeaders(part),
          signal: part.signal,
          responseType: 'text',
          validateStatus: null,
          onUploadProgress: ({ loaded }) => part.onProgress(loaded),
        }
      );
      return { status, body: data, retryAfter: headers['retry-after'] };
    } catch {
      // A browser reports a Blob whose file is gone as a network error.
      throw (await isReadable(bytes))
        ? new Unreachable()
        : new ClipUnreadableError();
    }
  },
};
