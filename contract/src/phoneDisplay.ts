const EXTENSION =
  /(?:[,;#]|(?<![a-z])(?:x|ext|extn|extension)[.:=]?)\s*#?(\d{1,10})#?\)?$/i;

/** Takes "ext. 204", "x204", "#204" or ",204" off the end of a number. */
export function splitExtension(typed: string): {
  number: string;
  extension: string | null;
} {
  const found = EXTENSION.exec(typed.trim());
  return found?.[1]
    ? { number: typed.trim().slice(0, found.index), extension: found[1] }
    : { number: typed, extension: null };
}

/** What a dialer takes. It pauses at the comma, then dials the extension. */
export function dialString(e164: string, extension?: string | null): string {
  return extension ? `${e164},${extension}` : e164;
}

/** "+14155552671" reads "(415) 555-2671", and a dial string adds "ext. 204". */
export function formatUsPhone(dialed: string): string {
  return dialed
    .replace(/^\+1(\d{3})(\d{3})(\d{4})\b/, '($1) $2-$3')
    .replace(',', ' ext. ');
}
