// Building a formatter is far slower than using one. Only valid names are cached, in lower case,
// so the time zone database bounds the size of the cache.
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

// Excludes UTC offsets such as "+05:00", which Intl accepts from Node 22 on.
const TIMEZONE_NAME_PATTERN = /^[A-Za-z][\w/+-]*$/;

function getDayFormatter(timezone: string): Intl.DateTimeFormat {
  const cacheKey = timezone.toLowerCase();
  let formatter = dayFormatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone: timezone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
    dayFormatters.set(cacheKey, formatter);
  }
  return formatter;
}

/** Returns whether `timezone` is an IANA time zone name. */
export function isValidTimezone(timezone: string): boolean {
  if (!TIMEZONE_NAME_PATTERN.test(timezone)) return false;
  try {
    getDayFormatter(timezone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the calendar date (`YYYY-MM-DD`) of `timeMs`. Throws for an invalid `timezone`. */
export function getDayInTimezone(timeMs: number, timezone: string): string {
  const [month, day, year] = getDayFormatter(timezone).format(timeMs).split("/");
  return `${year}-${month}-${day}`;
}
