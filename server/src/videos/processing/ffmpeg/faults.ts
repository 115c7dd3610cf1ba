import { Refusal } from '@voicemail/contract';

/** ffmpeg crashed, hung or gave up, without showing the file to be bad. */
export class FfmpegFault extends Error {
  override name = 'FfmpegFault';
}

export interface Ending {
  /** As a shell reports it: 128 plus the number of a fatal signal. */
  status: number;
  complaints: string;
}

const MACHINE_TROUBLE =
  /No space left|quota exceeded|Too many open files|Permission denied|Read-only file system|temporarily unavailable/i;

// ffmpeg 5 exits with 0 after these, and leaves a short or broken file.
const UNFINISHED_WORK =
  /Error writing trailer|Error closing file|Cannot allocate memory|Input\/output error|No such file/;

const BAD_INPUT =
  /Invalid data found|moov atom not found|not on whitelist|error reading header|End of file|ended prematurely|EBML header|Decoder .*not found|no decoder found|Cannot determine format of input|dimensions not set|Decode error rate/i;

const NOT_RUNNABLE = new Set([126, 127]);
const INTERRUPTED = 255;

function wasKilled(status: number): boolean {
  return status === INTERRUPTED || (status > 128 && status < 160);
}

export function unreadableVideo(): Refusal {
  return new Refusal(
    'not_a_video',
    'That file is damaged, or is not an MP4, MOV, 3GP or WebM video.'
  );
}

/**
 * A Refusal blames the file, and needs ffmpeg's own word for it. A plain Error
 * blames the machine. Null means that the run succeeded.
 */
export function judgeEnding({ status, complaints }: Ending): Error | null {
  const trouble = MACHINE_TROUBLE.exec(complaints)?.[0];
  if (trouble || NOT_RUNNABLE.has(status)) {
    return new Error(`ffmpeg cannot work: ${trouble ?? complaints}`);
  }
  if (!wasKilled(status) && !UNFINISHED_WORK.test(complaints)) {
    if (status === 0) return null;
    if (BAD_INPUT.test(complaints)) return unreadableVideo();
  }
  return new FfmpegFault(`ffmpeg ended with ${status}: ${complaints}`);
}
