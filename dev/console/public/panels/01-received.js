import {callApi, watchApi} from '../api.js';
import {
  createActions,
  createButton,
  createCard,
  createElement,
  createField,
  createHint,
} from '../elements.js';

export const title = 'Received';

/** Viewing a message here must not load its tracking pixel. */
const IMAGE_POLICY =
  '<meta http-equiv="Content-Security-Policy" content="img-src data:">';

const BODY_STYLE =
  '<style>body{font:14px/1.45 system-ui,sans-serif}img{max-width:100%}</style><base target="_blank">';

function createFileLink({filename, content}) {
  return createElement(
    'a',
    {
      className: 'file',
      download: filename,
      href: `data:application/octet-stream;base64,${content}`,
    },
    filename,
  );
}

function createReplyCard({id, recipients, html}) {
  const replyInput = createElement('textarea', {
    rows: 3,
    value: 'Thanks, that works for me.',
  });

  async function sendReply() {
    await callApi(`/external-messages/${id}/reply`, {text: replyInput.value});
    return 'Reply delivered';
  }

  async function loadPixel() {
    await callApi(`/external-messages/${id}/open`, {});
    return 'Read receipt sent';
  }

  async function sendBounce() {
    await callApi(`/external-messages/${id}/bounce`, {});
    return 'Bounce delivered';
  }

  return createCard(
    'Answer it',
    createField(`Reply as ${recipients[0]}`, replyInput),
    createActions(
      createButton('Reply', sendReply, 'primary'),
      html.includes('/receipts/') &&
        createButton('Trigger read receipt', loadPixel),
      createButton('Bounce', sendBounce),
    ),
  );
}

function createMessageCard(message) {
  return createCard(
    message.subject || '(no subject)',
    createHint(
      `From ${message.from.name} <${message.from.address}> to ${message.recipients.join(', ')}`,
    ),
    createElement('iframe', {
      title: 'Message body',
      sandbox: 'allow-popups',
      srcdoc: IMAGE_POLICY + message.html + BODY_STYLE,
    }),
    message.attachments.length > 0 &&
      createActions(...message.attachments.map(createFileLink)),
    createElement(
      'details',
      {},
      createElement('summary', {}, 'Headers'),
      createElement('pre', {}, message.header),
    ),
  );
}

function createRow(message, openMessage) {
  return createElement(
    'button',
    {type: 'button', className: 'card', onclick: () => openMessage(message)},
    createHint(
      `${new Date(message.date).toLocaleString([], {dateStyle: 'medium', timeStyle: 'short'})} · to ${message.recipients.join(', ')}`,
    ),
    createElement('strong', {}, message.subject || '(no subject)'),
    message.code
      ? createElement('code', {}, message.code)
      : createHint(message.snippet),
  );
}

export async function renderPanel(signal) {
  const list = createElement('div', {className: 'stack'});
  const view = createElement('div', {className: 'stack'}, list);

  async function openMessage({id}) {
    const message = await callApi(`/external-messages/${id}`);
    view.replaceChildren(
      createActions(
        createButton('Back to all mail', () => view.replaceChildren(list)),
      ),
      createMessageCard(message),
    );
    if (!message.sender.startsWith('no-reply@')) {
      view.append(createReplyCard(message));
    }
  }

  await watchApi('/external-summaries', signal, ({items}) => {
    const emptyCard = createCard(
      'Nothing yet',
      createHint(
        'Mail that leaves Firmpost appears here, sign-up codes and sign-in links too.',
      ),
    );
    list.replaceChildren(
      ...(items.length > 0
        ? items.map(message => createRow(message, openMessage))
        : [emptyCard]),
    );
  });
  return [view];
}
