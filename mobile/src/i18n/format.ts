const LOCALE = 'en-US';

/** Building a formatter is slow on Android, so one is reused until the time zone changes. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: string | Date) => string {
  const formattersByOffset: Record<number, Intl.DateTimeFormat> = {};
  return (date) => {
    const offsetMinutes = new Date().getTimezoneOffset();
    formattersByOffset[offsetMinutes] ??= new Intl.DateTimeFormat(LOCALE, options);
    return formattersByOffset[offsetMinutes].format(new Date(date));
  };
}

const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

export const formatDate = createDateFormatter(DATE_OPTIONS);
export const formatTime = createDateFormatter(TIME_OPTIONS);
export const formatDateTime = createDateFormatter({ ...DATE_OPTIONS, ...TIME_OPTIONS });
const formatMonthOfDate = createDateFormatter({ month: 'long' });

/** `month` is 1 to 12. */
export function formatMonth(month: number): string {
  return formatMonthOfDate(new Date(2000, month - 1, 15));
}

/** Returns runs of months, for example "November to February". `months` must omit at least one. */
export function formatMonthRanges(months: number[]): string {
  const getNextMonth = (month: number): number => (month % 12) + 1;
  const firstMonths = months.filter((month) => !months.map(getNextMonth).includes(month));
  const ranges = firstMonths.map((firstMonth) => {
    let lastMonth = firstMonth;
    while (months.includes(getNextMonth(lastMonth))) {
      lastMonth = getNextMonth(lastMonth);
    }
    return lastMonth === firstMonth
      ? formatMonth(firstMonth)
      : `${formatMonth(firstMonth)} to ${formatMonth(lastMonth)}`;
  });
  return ranges.join(', ');
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the local date as "2026-05-14". */
export function formatIsoDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padTwoDigits).join('-');
}

/** Returns the local time as "06:30:00". */
export function formatIsoTime(date: Date): string {
  return [date.getHours(), date.getMinutes(), date.getSeconds()].map(padTwoDigits).join(':');
}

/** Returns minutes and whole seconds, for example "0:07". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${padTwoDigits(wholeSeconds % 60)}`;
}

export function formatBytes(byteCount: number): string {
  if (byteCount < 1e6) {
    return `${Math.ceil(byteCount / 1e3)} KB`;
  }
  return byteCount < 1e9
    ? `${(byteCount / 1e6).toFixed(1)} MB`
    : `${(byteCount / 1e9).toFixed(2)} GB`;
}

/** Returns "1 recording" or "2 recordings". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPosition({ lat, lon }: { lat: number; lon: number }): string {
  const latitude = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/** Joins the labels of one line of secondary text. */
export function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
