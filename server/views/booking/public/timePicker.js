import {createElement, getElement, markSelectedButton} from './elements.js';
import {renderMonthGrid} from './monthGrid.js';

const getMonth = day => day.slice(0, 7);

/** Draws the free `starts`, opening on the first day that has one at or after `initialStart`. */
export function renderTimePicker({
  starts,
  initialStart,
  formats,
  onSelectStart,
}) {
  const startDays = starts.map(formats.getDay);
  const freeDays = [...new Set(startDays)];

  function selectStart(start) {
    const weekday =
      start && formats.formatWeekday(formats.getDay(start), 'short');
    markSelectedButton(getElement('times'), start);
    Object.assign(getElement('continue'), {
      disabled: !start,
      textContent: start
        ? `Continue with ${weekday} ${formats.formatTime(start)}`
        : 'Pick a time',
    });
    onSelectStart(start);
  }

  function selectDay(day) {
    const dayStarts = starts.filter((start, index) => startDays[index] === day);
    markSelectedButton(getElement('days'), day);
    getElement('day-title').textContent = formats.formatDay(day);
    getElement('times').replaceChildren(
      ...dayStarts.map(start =>
        createElement('button', {
          className: 'button',
          value: start,
          textContent: formats.formatTime(start),
          onclick: () => selectStart(start),
        }),
      ),
    );
    selectStart(dayStarts.find(start => start === initialStart));
  }

  function revealDay(day) {
    selectDay(day);
    getElement('times').firstChild.scrollIntoView({block: 'nearest'});
  }

  function linkMonthButton(id, day) {
    Object.assign(getElement(id), {
      disabled: !day,
      onclick: () => showMonthOf(day),
    });
  }

  function showMonthOf(selectedDay) {
    const month = getMonth(selectedDay);
    const previousMonth = freeDays
      .map(getMonth)
      .findLast(other => other < month);
    renderMonthGrid({month, freeDays, formats, onSelectDay: revealDay});
    linkMonthButton(
      'previous-month',
      freeDays.find(day => getMonth(day) === previousMonth),
    );
    linkMonthButton(
      'next-month',
      freeDays.find(day => getMonth(day) > month),
    );
    selectDay(selectedDay);
  }

  const initialDay = initialStart ? formats.getDay(initialStart) : '';
  showMonthOf(freeDays.find(day => day >= initialDay) ?? freeDays[0]);
}
