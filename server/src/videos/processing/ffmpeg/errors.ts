import { Refusal } from '@voicemail/contract';

/** ffmpeg crashed, hung or gave up, without showing the file to be bad. */
export class FfmpegFault extends Error {
  override name = 'FfmpegFault';
}

export interface Exit {
  /** As a shell reports it: 128 plus the number of a fatal signal. */
  status: number;
  stderr: string;
}

const MACHINE_TROUBLE =
  /No space left|quota exceeded|Too many open files|Permission denied|Read-only file system|temporarily unavailable/i;

// Of a frame that it has no room for, a decoder says only that get_buffer failed.
const OUT_OF_MEMORY =
  /Cannot allocate memory|malloc of size|\[(h264|hevc) @ \w+\] get_buffer\(\) failed/;

// ffmpeg 5 exits with 0 after these, and leaves a short or broken file.
const UNFINISHED_WORK = /Error writing trailer|Error closing file|No such file/;

const BAD_INPUT =
  /Invalid data found|moov atom not found|not on whitelist|error reading header|End of file|ended prematurely|EBML header|Decoder .*not found|no decoder found|Cannot determine format of input|dimensions not set|Decode error rate/i;

const NOT_RUNNABLE = new Set([126, 127]);
const INTERRUPTED = 255;

export function unreadableVideo(): Refusal {
  return new Refusal(
    'not_a_video',
    'That file is damaged, or is not an MP4, MOV, 3GP, WebM, AVI, MTS or WMV video.'
  );
}

function faultOf({ status, stderr }: Exit): FfmpegFault {
  return new FfmpegFault(`ffmpeg ended with ${status}: ${stderr}`);
}

/** An error for a run that says nothing about its file, since something else stopped it. */
export function findInterruption(exit: Exit): Error | null {
  const { status, stderr } = exit;
  const trouble = MACHINE_TROUBLE.exec(stderr)?.[0];
  if (trouble || NOT_RUNNABLE.has(status)) {
    return new Error(`ffmpeg cannot work: ${trouble ?? stderr}`);
  }
  const wasKilled = status === INTERRUPTED || (status > 128 && status < 160);
  return wasKilled || stderr.includes('Input/output error')
    ? faultOf(exit)
    : null;
}

/**
 * A Refusal blames the file, and needs ffmpeg's own word for it. A plain Error
 * blames the machine. Null means that the run succeeded.
 */
export function classifyExit(exit: Exit): Error | null {
  const { status, stderr } = exit;
  if (OUT_OF_MEMORY.test(stderr)) {
    return new Refusal(
      'video_too_large',
      'That video needs too much memory to convert. Send it at a lower resolution.'
    );
  }
  const interruption = findInterruption(exit);
  if (interruption) return interruption;
  if (UNFINISHED_WORK.test(stderr)) return faultOf(exit);
  if (status === 0) return null;
  return BAD_INPUT.test(stderr) ? unreadableVideo() : faultOf(exit);
}
