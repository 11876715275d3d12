import {callApi} from '../api.js';
import {
  createActions,
  createButton,
  createCard,
  createElement,
  createField,
  createHint,
} from '../elements.js';

export const title = 'Faults';

function createRelayCard() {
  const addressInput = createElement('input', {
    type: 'email',
    value: 'jonas@weberhaus.example',
  });

  function createRuleButton(label, action, responseCode) {
    return createButton(label, async () => {
      await callApi(`/relay/${action}`, {
        address: addressInput.value,
        responseCode,
      });
      return `The relay will ${label.toLowerCase()} mail to ${addressInput.value}`;
    });
  }

  return createCard(
    'Outgoing mail',
    createField('Recipient', addressInput),
    createActions(
      createRuleButton('Reject', 'reject', 550),
      createRuleButton('Delay', 'reject', 451),
      createRuleButton('Accept', 'accept'),
    ),
  );
}

function createScannerCard(name, cardTitle, description) {
  async function setAvailable(isAvailable) {
    await callApi(`/scanners/${name}`, {isAvailable});
    return `${cardTitle} ${isAvailable ? 'started' : 'stopped'}`;
  }

  return createCard(
    cardTitle,
    createHint(description),
    createActions(
      createButton('Stop', () => setAvailable(false)),
      createButton('Start', () => setAvailable(true)),
    ),
  );
}

export function renderPanel() {
  return [
    createRelayCard(),
    createScannerCard(
      'spam',
      'Spam scanner',
      'While it is stopped, senders are told to try again later.',
    ),
    createScannerCard(
      'virus',
      'Virus scanner',
      'While it is stopped, new attachments wait and can’t be opened.',
    ),
  ];
}
