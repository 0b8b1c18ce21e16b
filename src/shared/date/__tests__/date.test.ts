import { formatDate, formatDateRange, formatDateTime, getDateInZone, getPresetRange } from '..';

describe('getDateInZone', () => {
  test.each([
    ['2027-06-30T21:30:00Z', 'Asia/Jerusalem', '2027-07-01'],
    ['2027-06-30T20:59:59.5Z', 'Asia/Jerusalem', '2027-06-30'],
    ['2027-01-31T21:30:00Z', 'Asia/Jerusalem', '2027-01-31'],
    ['2027-01-01T03:00:00Z', 'America/New_York', '2026-12-31'],
  ])('puts %s in %s on %s', (instant, timeZone, expectedDate) => {
    expect(getDateInZone(instant, timeZone)).toBe(expectedDate);
  });

  test("uses the phone's zone in place of one that the phone does not know", () => {
    expect(getDateInZone(new Date(2027, 0, 8, 23, 59), 'Europe/Unknown')).toBe('2027-01-08');
  });
});

describe('date formats', () => {
  test.each([
    ['en', '8 Jan 2027'],
    ['ar', '8 يناير 2027'],
    ['he', '8 בינואר 2027'],
  ])('use Western digits in %s', (language, expectedText) => {
    expect(formatDate('2027-01-08', language)).toBe(expectedText);
  });

  test('number the hour after midnight 00', () => {
    expect(formatDateTime('2027-01-07T18:35:00Z', 'Asia/Kolkata', 'en')).toBe('8 Jan 2027, 00:05');
  });

  test.each([
    ['2027-01-08', '8 Jan 2027'],
    ['2027-01-01', '1 Jan – 8 Jan 2027'],
    ['2026-12-30', '30 Dec 2026 – 8 Jan 2027'],
  ])('shorten the range from %s to "%s"', (startDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate: '2027-01-08' }, 'en')).toBe(expectedText);
  });
});

describe('getPresetRange', () => {
  test.each([
    ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
    ['last7Days', '2027-01-08', '2027-01-02', '2027-01-08'],
    ['thisMonth', '2027-03-31', '2027-03-01', '2027-03-31'],
    ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
    ['thisYear', '2027-03-31', '2027-01-01', '2027-03-31'],
  ])('gives %s on %s as %s to %s', (preset, today, startDate, endDate) => {
    expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
  });
});
