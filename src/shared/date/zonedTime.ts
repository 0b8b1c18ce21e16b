/** A point in time: an RFC 3339 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** False for a zone that is newer than the phone's time zone database. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function getZonedFormat(timeZone: string): Intl.DateTimeFormat {
  const zonedFormat =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      // The owner's phone may know a zone that this one lacks. Its own zone is then the best guess.
      timeZone: isTimeZoneSupported(timeZone) ? timeZone : undefined,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formatsByTimeZone.set(timeZone, zonedFormat);
  return zonedFormat;
}

// Parses the output of `format`, the part of Intl.DateTimeFormat that Hermes supports on both
// platforms. Time zone libraries need `formatToParts` or `longOffset`, and so a large polyfill.
function getZonedFields(instant: Instant, timeZone: string): { date: string; time: string } {
  const text = getZonedFormat(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = text.split(/\D+/).map((field) => field.padStart(2, '0'));
  // With `hour12: false`, some engines count hours from 1 to 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** Returns the `YYYY-MM-DD` date of `instant` in the IANA `timeZone`. */
export function getDateInZone(instant: Instant, timeZone: string): string {
  return getZonedFields(instant, timeZone).date;
}

export function getToday(timeZone: string): string {
  return getDateInZone(Date.now(), timeZone);
}

/** Returns the 24-hour `HH:mm` time of `instant` in the IANA `timeZone`. */
export function formatTime(instant: Instant, timeZone: string): string {
  return getZonedFields(instant, timeZone).time;
}
