import {offerInvitees, showFieldErrors} from './detailsForm.js';
import {getElement} from './elements.js';
import {createFormats} from './formats.js';
import {requestJson} from './requestJson.js';
import {renderTimePicker} from './timePicker.js';

const page = JSON.parse(getElement('page-data').dataset.json);
const form = getElement('details-step');
const zoneSelect = getElement('time-zone');

let {starts} = page;
let selectedStart =
  history.state?.start ??
  Date.parse(new URLSearchParams(location.search).get('start'));

function showNotice(text) {
  getElement('notice').textContent = text;
  scrollTo(0, 0);
}

/** The details step is a history entry, so that the browser's Back button returns to the times. */
function getStep() {
  if (starts.length === 0) {
    return 'empty';
  }
  return starts.includes(history.state?.start) ? 'details' : 'time';
}

function renderPage() {
  const step = getStep();
  const formats = createFormats(page, zoneSelect.value);
  getElement('time-zone-label').textContent = formats.zoneLabel;
  for (const name of ['empty', 'time', 'details']) {
    getElement(`${name}-step`).hidden = name !== step;
  }
  if (step === 'time') {
    renderTimePicker({
      starts,
      formats,
      initialStart: selectedStart,
      onSelectStart(start) {
        selectedStart = start;
      },
    });
  } else if (step === 'details') {
    selectedStart = history.state.start;
    getElement('selected-day').textContent = formats.formatDay(
      formats.getDay(selectedStart),
    );
    getElement('selected-hours').textContent =
      formats.formatHours(selectedStart);
  }
}

function showStep(noticeText = '') {
  renderPage();
  getElement(`${getStep()}-step`).querySelector('h2').focus();
  showNotice(noticeText);
}

function navigateTo(state) {
  history.pushState(state, '');
  showStep();
}

async function showFreshTimes(noticeText) {
  starts = await requestJson(page.slotsPath).then(
    ({items}) => items.map(({start}) => Date.parse(start)),
    () => starts.filter(start => start !== selectedStart),
  );
  history.replaceState({}, '');
  showStep(noticeText);
}

async function submitForm(event) {
  event.preventDefault();
  getElement('confirm').disabled = true;
  try {
    const {manageUrl} = await requestJson(page.submitPath, {
      ...page.hiddenFields,
      ...Object.fromEntries(new FormData(form)),
      start: new Date(selectedStart),
      timeZone: zoneSelect.value,
    });
    location.replace(new URL(manageUrl).pathname);
  } catch (error) {
    const hasFieldError = showFieldErrors(form, error.fieldErrors);
    if (error.code === 'slot_taken') {
      await showFreshTimes(error.message);
    } else if (!hasFieldError) {
      showNotice(error.message);
    }
    getElement('confirm').disabled = false;
  }
}

function selectGuestZone() {
  const reportedZone = new Intl.DateTimeFormat('en', {
    timeZone: page.timeZone,
  }).resolvedOptions().timeZone;
  const timeZone = page.renamedTimeZones[reportedZone] ?? reportedZone;
  if (![...zoneSelect.options].some(({value}) => value === timeZone)) {
    zoneSelect.add(new Option(timeZone), 0);
  }
  zoneSelect.value = timeZone;
  zoneSelect.disabled = false;
}

function openProposedTime() {
  if (starts.includes(selectedStart)) {
    history.replaceState({start: selectedStart}, '');
  } else {
    showNotice('That time is no longer free. Please pick another.');
  }
}

selectGuestZone();
offerInvitees(page.invitees ?? []);
if (selectedStart && !history.state) {
  openProposedTime();
}
renderPage();

zoneSelect.addEventListener('change', renderPage);
form.addEventListener('submit', submitForm);
getElement('continue').addEventListener('click', () =>
  navigateTo({start: selectedStart}),
);
getElement('change-time').addEventListener('click', () => navigateTo({}));
addEventListener('popstate', () => showStep());
