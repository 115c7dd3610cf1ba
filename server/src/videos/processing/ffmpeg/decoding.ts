import { availableParallelism } from 'node:os';
import { shownSize, type Track } from './header';
import { reducedSize } from './outputs';

// A decoder's threads often wait for each other's frames. ffmpeg advises 16 at most.
const THREADS = Math.min(4 * availableParallelism(), 16);

/** The input options for a picture that is being converted. */
export function decodingOptions(picture: Track): string[] {
  const shown = shownSize(picture);
  // Shrinking and encoding again hide what HEVC's deblocking would smooth.
  const skipsDeblocking =
    picture.codec_name === 'hevc' &&
    shown.width >= reducedSize(shown).width * 1.4;
  return [
    ...['-threads:v', String(THREADS)],
    ...(skipsDeblocking ? ['-skip_loop_filter:v', 'all'] : []),
  ];
}
