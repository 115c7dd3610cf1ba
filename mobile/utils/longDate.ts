import { format } from 'date-fns/format';

/** "February 6, 2027", in the device's time zone. */
export function formatLongDate(instant: string): string {
  return format(instant, 'MMMM d, yyyy');
}
