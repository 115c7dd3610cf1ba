import { LIMITS } from '@voicemail/contract';
import type { Track } from './header';
import { words } from './run';

/** What one track's packets add up to. Times are in seconds. */
export class TrackMeasure {
  /** The packets that are shown. */
  packets = 0;
  bytes = 0;
  end = 0;
  /** When the first packet that runs past the length limit is decoded. */
  overrunsAt: number | null = null;
  /** Packets that a trim hides, but that are still in the file. */
  hiddenPackets = 0;
  /** The container gives the decoder new settings part-way, which a copy would lose. */
  changesFormat = false;
}

export interface ClipMeasure {
  picture: TrackMeasure;
  sound: TrackMeasure;
}

/** The length limit, with room for the rounding of timestamps. */
export const LAST_INSTANT = LIMITS.clipSeconds + 0.0001;

const DISCARD_FLAG = 4;
const TIME_BASE_LINE = /^#tb (\d): (\d+)\/(\d+)/;
const PACKET_LINE =
  /^(\d), *(-?\d+), *(-?\d+), *(\d+), *(\d+), 0x\w+(?:, F=0x(\w+))?(, S=)?/;

export function mapTrack(track: Track | null): string[] {
  return track ? ['-map', `0:${track.index}`] : [];
}

/** An ffmpeg output that prints a line for each packet. */
export const LISTING = words('-copyinkf -flush_packets 0 -f framecrc pipe:1');

/** Adds up a packet listing line by line, in constant memory. */
export class PacketTally implements ClipMeasure {
  readonly picture = new TrackMeasure();
  readonly sound = new TrackMeasure();
  private readonly secondsPerTick: Record<string, number> = {};

  constructor(private readonly endsAt = Infinity) {}

  readonly read = (line: string): void => {
    const [, stream, dts, pts, duration, bytes, flags = '0', sideData] =
      PACKET_LINE.exec(line) ?? [];
    if (stream === undefined) return this.readTimeBase(line);

    const track = stream === '0' ? this.picture : this.sound;
    const tick = this.secondsPerTick[stream] ?? 0;
    // An AVI file knows only when a packet is decoded.
    const start = Math.max(Number(pts), Number(dts)) * tick;
    const end = Math.min(start + Number(duration) * tick, this.endsAt);
    const isTrimmed = (start < 0 && end <= 0) || start >= this.endsAt;
    if (parseInt(flags, 16) & DISCARD_FLAG || isTrimmed) {
      track.hiddenPackets += 1;
      return;
    }
    track.changesFormat ||= Boolean(sideData) && track.packets > 0;
    track.packets += 1;
    track.bytes += Number(bytes);
    track.end = Math.max(track.end, end);
    if (track.end > LAST_INSTANT) track.overrunsAt ??= Number(dts) * tick;
  };

  private readTimeBase(line: string): void {
    const [, stream, top, bottom] = TIME_BASE_LINE.exec(line) ?? [];
    if (stream) this.secondsPerTick[stream] = Number(top) / Number(bottom);
  }
}

export function measuredSeconds({ picture, sound }: ClipMeasure): number {
  return Math.max(picture.end, sound.end);
}
