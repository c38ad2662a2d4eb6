/** As recorders name their files: "20260514_063012", "2026-05-14 06.30" or "2026_05_14". */
const FILE_NAME_DATE_PATTERN =
  /(?:^|\D)(20\d\d)[-_.]?(0[1-9]|1[0-2])[-_.]?(0[1-9]|[12]\d|3[01])(?:[-_ T]?([01]\d|2[0-3])[-_.:]?([0-5]\d)(?:\d\d)?)?(?!\d)/;

/** An earlier date is an unset field or clock. */
const MIN_YEAR = 2001;

function parseFileNameDate(fileName: string): Date | undefined {
  const groups = FILE_NAME_DATE_PATTERN.exec(fileName);
  if (!groups) {
    return undefined;
  }
  const [, year, month, day, hour = '12', minute = '0'] = groups;
  return new Date(Number(year), Number(month) - 1, Number(day), Number(hour), Number(minute));
}

/** Prefers the file name, because exporting or converting a file resets its container's date. */
export function suggestDate(fileName: string, containerDate: Date | undefined, now: Date): Date {
  const candidates = [parseFileNameDate(fileName), containerDate];
  return candidates.find((date) => date && date.getFullYear() >= MIN_YEAR && date <= now) ?? now;
}
