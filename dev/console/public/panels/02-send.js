import {callApi, watchApi} from '../api.js';
import {
  createActions,
  createButton,
  createCard,
  createElement,
  createField,
} from '../elements.js';

export const title = 'Send in';

function createCustomCard(deliverMessage) {
  const from = createElement('input', {
    value: 'Jonas Weber <jonas@weberhaus.example>',
  });
  const subject = createElement('input', {value: 'One more question'});
  const text = createElement('textarea', {
    rows: 4,
    value: 'Could the island have a drawer for knives?',
  });
  const sendMessage = () =>
    deliverMessage('/inbound-messages', {
      from: from.value,
      subject: subject.value,
      text: text.value,
    });
  return createCard(
    'Or write your own',
    createField('From', from),
    createField('Subject', subject),
    createField('Message', text),
    createActions(createButton('Send', sendMessage, 'primary')),
  );
}

export async function renderPanel(signal) {
  const recipientSelect = createElement('select');
  await watchApi('/mailboxes', signal, ({items}) =>
    recipientSelect.replaceChildren(
      ...items.map(({address}) => createElement('option', {}, address)),
    ),
  );
  const {items: samples} = await callApi('/samples');

  async function deliverMessage(path, fields) {
    await callApi(path, {...fields, to: recipientSelect.value});
    return `Delivered to ${recipientSelect.value}`;
  }

  const sampleButtons = samples.map(({name, label}) =>
    createButton(label, () => deliverMessage(`/samples/${name}`)),
  );
  return [
    createCard(
      'Send a sample',
      createField('To', recipientSelect),
      createActions(...sampleButtons),
    ),
    createCustomCard(deliverMessage),
  ];
}
