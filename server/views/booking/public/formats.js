// A day is `YYYY-MM-DD` and a month `YYYY-MM`, both in the guest's zone. A start is epoch milliseconds.
const MINUTE_MS = 60_000;
const SUNDAY_FIRST_LOCALES = ['en-US', 'en-CA', 'en-IN', 'en-PH', 'en-ZA'];

export function createFormats({locale, durationMin}, timeZone) {
  const dayFormat = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  });
  const {format: formatTime} = new Intl.DateTimeFormat(locale, {
    timeStyle: 'short',
    timeZone,
  });
  const formatDate = (date, options) =>
    new Date(date).toLocaleDateString(locale, {...options, timeZone: 'UTC'});
  const zoneLabel = `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;

  function getDay(start) {
    const {year, month, day} = Object.fromEntries(
      dayFormat.formatToParts(start).map(({type, value}) => [type, value]),
    );
    return `${year}-${month}-${day}`;
  }

  return {
    zoneLabel,
    firstWeekday: SUNDAY_FIRST_LOCALES.includes(locale) ? 0 : 1,
    getDay,
    formatTime,
    formatDay: day =>
      formatDate(day, {weekday: 'long', day: 'numeric', month: 'long'}),
    formatWeekday: (day, weekday) => formatDate(day, {weekday}),
    formatMonth: month => formatDate(month, {month: 'long', year: 'numeric'}),
    formatHours: start =>
      `${formatTime(start)} – ${formatTime(start + durationMin * MINUTE_MS)}, ${zoneLabel}`,
  };
}
