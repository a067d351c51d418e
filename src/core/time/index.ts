export {
  addToDate,
  type CalendarDate,
  countDaysBetween,
  getCalendarDate,
  getTimeOfDay,
  getToday,
  getWeekday,
} from './calendar-date';
export { formatDate, formatRelativeDate, formatWeekday } from './format-date';
export {
  formatDateTime,
  formatRelativeDateTime,
  formatTime,
  formatTimeAgo,
  formatTimeOfDay,
  formatTimeZoneLabel,
} from './format-instant';
export { formatPetAge } from './pet-age';
export { getDeviceTimeZone } from './time-zone';
export { useDebouncedValue } from './use-debounced-value';
export { useNow } from './use-now';
