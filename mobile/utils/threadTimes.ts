import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export function formatTimeOfDay(instant: string): string {
  return format(instant, 'h:mm a');
}

/** "Today", "Yesterday", "Monday", "Mar 3" or "Mar 3, 2025". */
export function formatDay(instant: string, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return format(instant, 'EEEE');
  const isThisYear = new Date(instant).getFullYear() === now.getFullYear();
  return format(instant, isThisYear ? 'MMM d' : 'MMM d, yyyy');
}

/** The time for today, and the day for anything else. */
export function formatMoment(instant: string, now: Date): string {
  return differenceInCalendarDays(now, instant) === 0
    ? formatTimeOfDay(instant)
    : formatDay(instant, now);
}
