/** Who a saved video is from or for, and when it was made. */
export interface VideoLabel {
  who: string;
  when: string | number;
}

const LONGEST_NAME = 50;
const EXTENSIONS: Record<string, string> = {
  'video/webm': 'webm',
  'video/quicktime': 'mov',
};

/** "Dana Reyes 2027-01-10 16.49.mp4", in the device's time zone. */
export function videoFileName(
  { who, when }: VideoLabel,
  mimeType = 'video/mp4'
): string {
  // Only what is safe in a path, in a URL and on every file system.
  const words = who.replace(/[^\p{L}\p{M}\p{N}&'-]+/gu, ' ');
  const name = [...words].slice(0, LONGEST_NAME).join('').trim() || 'Video';
  const instant = new Date(when);
  const local = instant.getTime() - instant.getTimezoneOffset() * 60_000;
  const [day, hours, minutes] = new Date(local).toISOString().split(/[T:]/);
  return `${name} ${day} ${hours}.${minutes}.${EXTENSIONS[mimeType] ?? 'mp4'}`;
}
