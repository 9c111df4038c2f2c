import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Formats an ISO timestamp as "3 Jan", or "18 Dec 2025" outside the current year. */
export function formatDate(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats an ISO timestamp as "3 Jan, 18:12". */
export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${format(timestamp, 'HH:mm')}`;
}

/** Formats an ISO timestamp as "today", "yesterday" or a date. */
export function formatRelativeDate(timestamp: string): string {
  if (isToday(timestamp)) return 'today';
  return isYesterday(timestamp) ? 'yesterday' : formatDate(timestamp);
}
