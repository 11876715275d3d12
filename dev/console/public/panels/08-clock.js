import {callApi, watchApi} from '../api.js';
import {
  createActions,
  createButton,
  createCard,
  createElement,
  createHint,
} from '../elements.js';

export const title = 'Clock';

const SECONDS_BY_LABEL = {
  '10 seconds': 10,
  '1 hour': 3600,
  '1 day': 86_400,
  '1 week': 604_800,
};

function createAdvanceButton([label, seconds]) {
  return createButton(`+ ${label}`, async () => {
    await callApi('/clock/advance', {durationMs: seconds * 1000});
    return `Skipped ${label}`;
  });
}

export async function renderPanel(signal) {
  const time = createElement('strong');
  await watchApi('/clock', signal, ({now}) =>
    time.replaceChildren(
      new Date(now).toLocaleString([], {
        dateStyle: 'full',
        timeStyle: 'medium',
      }),
    ),
  );
  return [
    createCard(
      'Server time',
      time,
      createHint(
        'Skipping ahead runs whatever falls due, such as scheduled mail. A restart resets the clock.',
      ),
      createActions(
        ...Object.entries(SECONDS_BY_LABEL).map(createAdvanceButton),
      ),
    ),
  ];
}
