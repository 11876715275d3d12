import {createElement, getElement} from './elements.js';

const DAY_MS = 86_400_000;
const MAX_CELL_COUNT = 42;

/** From the start of the week that holds the 1st, to the month's last day. */
function listGridDays(month, firstWeekday) {
  const firstDate = new Date(month);
  const leadingCount = (firstDate.getUTCDay() - firstWeekday + 7) % 7;
  return Array.from({length: MAX_CELL_COUNT}, (_, index) =>
    new Date(firstDate.getTime() + (index - leadingCount) * DAY_MS)
      .toISOString()
      .slice(0, 10),
  ).filter(day => day.slice(0, 7) <= month);
}

export function renderMonthGrid({month, freeDays, formats, onSelectDay}) {
  const gridDays = listGridDays(month, formats.firstWeekday);

  function createCell(day) {
    if (!day.startsWith(month)) {
      return createElement('span');
    }
    const textContent = Number(day.slice(-2));
    return freeDays.includes(day)
      ? createElement('button', {
          textContent,
          value: day,
          ariaLabel: formats.formatDay(day),
          onclick: () => onSelectDay(day),
        })
      : createElement('span', {textContent, ariaHidden: 'true'});
  }

  getElement('month-title').textContent = formats.formatMonth(month);
  getElement('weekdays').replaceChildren(
    ...gridDays.slice(0, 7).map(day =>
      createElement('span', {
        textContent: formats.formatWeekday(day, 'narrow'),
      }),
    ),
  );
  getElement('days').replaceChildren(...gridDays.map(createCell));
}
