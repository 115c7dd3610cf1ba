/** "+14155552671" reads "(415) 555-2671". */
export function formatUsPhone(e164: string): string {
  return e164.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
