import {callApi, watchApi} from '../api.js';
import {
  createActions,
  createButton,
  createCard,
  createElement,
  createField,
  createHint,
} from '../elements.js';

export const title = 'Calendar';

const STATUSES_BY_LABEL = {Yes: 'ACCEPTED', Maybe: 'TENTATIVE', No: 'DECLINED'};

function createOrganizerCard(recipientSelect) {
  let uid = crypto.randomUUID();
  let sequence = 0;

  async function sendVersion(fields) {
    const start = new Date();
    start.setDate(start.getDate() + 1);
    start.setHours(10 + sequence, 0, 0, 0);
    await callApi('/inbound-invitations', {
      to: recipientSelect.value,
      uid,
      sequence,
      start,
      ...fields,
    });
    sequence += 1;
    return `Delivered to ${recipientSelect.value}`;
  }

  function sendNewInvitation() {
    uid = crypto.randomUUID();
    sequence = 0;
    return sendVersion();
  }

  return createCard(
    'Invite from outside',
    createField('To', recipientSelect),
    createActions(
      createButton('Invite', sendNewInvitation, 'primary'),
      createButton('Move it', () => sendVersion()),
      createButton('Move it, failing SPF', () =>
        sendVersion({isAuthenticated: false}),
      ),
      createButton('Cancel it', () => sendVersion({method: 'CANCEL'})),
    ),
  );
}

function createAttendeeCard({id, subject}, address) {
  const buttons = Object.entries(STATUSES_BY_LABEL).map(
    ([label, participationStatus]) =>
      createButton(label, async () => {
        await callApi(`/external-invitations/${id}/reply`, {
          address,
          participationStatus,
        });
        return 'Answer delivered';
      }),
  );
  return createCard(
    subject,
    createHint(`Answer as ${address}`),
    createActions(...buttons),
  );
}

export async function renderPanel(signal) {
  const {items: mailboxes} = await callApi('/mailboxes');
  const recipientSelect = createElement(
    'select',
    {},
    ...mailboxes.map(({address}) => createElement('option', {}, address)),
  );
  const list = createElement('div', {className: 'stack'});
  await watchApi('/external-invitations', signal, ({items}) =>
    list.replaceChildren(
      ...items.flatMap(invitation =>
        invitation.recipients.map(address =>
          createAttendeeCard(invitation, address),
        ),
      ),
    ),
  );
  return [createOrganizerCard(recipientSelect), list];
}
