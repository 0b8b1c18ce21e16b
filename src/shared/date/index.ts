export { DATE_RANGE_PRESETS, type DateRange, formatIsoDate, getPresetRange } from './dateRange';
export { formatDate, formatDateRange, formatDateTime, getCalendarNames } from './formatDate';
export { useDateFormatter } from './useDateFormatter';
export { getDateInZone, getToday, isTimeZoneSupported } from './zonedTime';
