import { addDaysToDayKey, parseDayKey, toDayKey } from '../../domain/dates';

/** Formatters for a `Date`, a day key or an ISO instant, in the device's time zone. */
export function createDateFormatters({ t, locale }) {
  // Creating an Intl format is slow on Hermes.
  const dateFormats = new Map();

  const parseDate = (value) => (typeof value === 'string' ? parseDayKey(value) : value);

  function formatWithOptions(value, options) {
    const date = parseDate(value);
    // A format keeps the time zone in which it was created.
    const cacheKey = JSON.stringify([options, date.getTimezoneOffset()]);
    if (!dateFormats.has(cacheKey)) {
      // The plan's months are Gregorian, also where the locale defaults to another calendar.
      dateFormats.set(cacheKey, new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, options));
    }
    return dateFormats.get(cacheKey).format(date);
  }

  const formatDay = (value) => formatWithOptions(value, { day: 'numeric', month: 'long' });
  const formatShortDay = (value) => formatWithOptions(value, { day: 'numeric', month: 'short' });
  const formatFullDate = (value) =>
    formatWithOptions(value, { day: 'numeric', month: 'long', year: 'numeric' });

  function formatDayRange(start, end) {
    const startText = formatShortDay(start);
    const endText = formatShortDay(end);
    return startText === endText ? formatDay(start) : `${startText} – ${endText}`;
  }

  /** "Today", "Yesterday", "Tomorrow", or the date, with its year if that is not this year. */
  function formatRelativeDay(value, todayKey) {
    const dayKey = toDayKey(parseDate(value));
    if (dayKey === todayKey) return t('dates.today');
    if (dayKey === addDaysToDayKey(todayKey, -1)) return t('dates.yesterday');
    if (dayKey === addDaysToDayKey(todayKey, 1)) return t('dates.tomorrow');
    return dayKey.slice(0, 4) === todayKey.slice(0, 4) ? formatDay(value) : formatFullDate(value);
  }

  return {
    formatDay,
    formatDayRange,
    formatFullDate,
    formatRelativeDay,
    formatTime: (value) => formatWithOptions(value, { hour: 'numeric', minute: '2-digit' }),
    /** `width` is `long`, `short` or `narrow`. */
    formatWeekday: (value, width = 'long') => formatWithOptions(value, { weekday: width }),
    /** `month` is 1–12. */
    formatMonth: (month, width = 'long') =>
      formatWithOptions(new Date(2000, month - 1, 15), { month: width }),
  };
}
