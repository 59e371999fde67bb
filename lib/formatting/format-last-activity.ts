import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "Just now", "5 minutes ago", "Yesterday", "Dec 18" or "Dec 18, 2025". */
export function formatLastActivity(isoDate: string, currentDate: Date): string {
  const date = new Date(isoDate);
  if (differenceInMinutes(currentDate, date) < 1) return 'Just now';

  const dayCount = differenceInCalendarDays(currentDate, date);
  if (dayCount === 0)
    return formatDistanceStrict(date, currentDate, { addSuffix: true, roundingMethod: 'floor' });
  if (dayCount === 1) return 'Yesterday';
  return format(date, isSameYear(date, currentDate) ? 'MMM d' : 'MMM d, yyyy');
}
