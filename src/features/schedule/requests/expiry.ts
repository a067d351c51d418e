import dayjs from 'dayjs';

export function formatExpiry(expiresAt: string, now: Date): string {
  const minuteCount = Math.ceil(dayjs(expiresAt).diff(now, 'minute', true));
  if (minuteCount <= 0) return 'Expired';
  if (minuteCount < 60) return `Expires in ${minuteCount} min`;
  return `Expires in ${Math.floor(minuteCount / 60)} h`;
}
