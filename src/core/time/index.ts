export {
  addToDate,
  type CalendarDate,
  convertToInstant,
  countDaysBetween,
  getCalendarDate,
  getTimeOfDay,
  getToday,
  getWeekday,
} from './calendar-date';
export { getDateTimeLocale } from './date-time-locale';
export { formatDate, formatRelativeDate, formatWeekday } from './format-date';
export {
  formatDateTime,
  formatRelativeDateTime,
  formatTime,
  formatTimeAgo,
  formatTimeOfDay,
  formatTimeZoneLabel,
  formatTimeZoneName,
} from './format-instant';
export { formatPetAge, formatShortPetAge } from './pet-age';
export { getDeviceTimeZone } from './time-zone';
export { useDebouncedValue } from './use-debounced-value';
export { useDeviceTimeZone } from './use-device-time-zone';
export { useNow } from './use-now';
