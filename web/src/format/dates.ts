const DAY_OPTIONS = { month: 'short', day: 'numeric', year: 'numeric' } as const;
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

const plainDateFormat = new Intl.DateTimeFormat('en-US', { ...DAY_OPTIONS, timeZone: 'UTC' });

/** Formats a plain `YYYY-MM-DD` date, which no time zone shifts. */
export function formatDate(date: string): string {
  return plainDateFormat.format(new Date(date));
}

/** Creates formatters that show an ISO instant in `timeZone`. */
export function createDateFormat(timeZone: string) {
  const createFormatter = (options: Intl.DateTimeFormatOptions, locale = 'en-US') => {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone });
    return (instant: string | Date) => format.format(new Date(instant));
  };
  // Swedish writes dates as YYYY-MM-DD.
  const getDate = createFormatter({ dateStyle: 'short' }, 'sv-SE');
  const formatDateTime = createFormatter({ ...DAY_OPTIONS, ...TIME_OPTIONS });
  const formatWithoutYear = createFormatter({ ...DAY_OPTIONS, ...TIME_OPTIONS, year: undefined });
  const getYear = (instant: string | Date) => getDate(instant).slice(0, 4);

  return {
    timeZone,
    /** The current day as `YYYY-MM-DD`. */
    get today() {
      return getDate(new Date());
    },
    formatDay: createFormatter(DAY_OPTIONS),
    formatDateTime,
    /** Omits the year when it is the current one. */
    formatShortDateTime: (instant: string) =>
      getYear(instant) === getYear(new Date())
        ? formatWithoutYear(instant)
        : formatDateTime(instant),
  };
}
