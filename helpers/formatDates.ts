import dayjs from 'dayjs';

import { formatCount } from '@/domain/text';

/** `just now`, `2 minutes ago`, `3 hours ago`, `yesterday`, `3 Jan` or `3 Jan 2026` */
export function formatRelativeTime(timestamp: string, currentDate: Date): string {
  const time = dayjs(timestamp);
  const currentTime = dayjs(currentDate);
  const elapsedMinutes = currentTime.diff(time, 'minute');
  if (elapsedMinutes === 0) return 'just now';
  if (elapsedMinutes > 0 && elapsedMinutes < 60)
    return `${formatCount(elapsedMinutes, 'minute')} ago`;
  if (elapsedMinutes > 0 && time.isSame(currentTime, 'day'))
    return `${formatCount(currentTime.diff(time, 'hour'), 'hour')} ago`;
  if (time.isSame(currentTime.subtract(1, 'day'), 'day')) return 'yesterday';
  return time.format(time.isSame(currentTime, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** `8 Jan 2027, 09:12`, in the device's time zone */
export function formatDateTime(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm');
}
