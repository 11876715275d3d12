import {fireEvent, screen} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {composeMessage, deliverPendingMessages} from './support/mail';
import {openBusinessItem} from './support/navigation';
import {renderApp, renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

const TEMPLATE = {
  name: 'Deposit',
  subject: 'Deposit for {my business}',
  bodyHtml: '<p>Hi {first name}, please pay {amount}. {my name}</p>',
};

async function renderWithTemplate() {
  const owner = await server.createOwner({
    businessName: 'Oak & Ash',
    displayName: 'Maya Lind',
  });
  await server.requestApi(owner, 'POST', '/templates', TEMPLATE);
  await renderApp({user: owner});
}

async function openTemplates(tabName) {
  await openBusinessItem('Templates');
  await pressControl(tabName, 'tab');
}

async function insertTemplate() {
  await pressControl('Insert a template');
  await pressControl(TEMPLATE.name);
}

test('acceptance check 7: a draft saved as a template appears under Mine, and disappears when deleted', async () => {
  await renderAppAsOwner();
  await composeMessage();
  await pressControl('More');
  await pressControl('Save as a template');
  await fillFields({'Template name': 'My proposal'});
  await pressControl('Save template');
  await screen.findByText('Template saved');
  await pressControl('Close');

  await openTemplates('Mine');
  await pressControl('My proposal');
  await pressControl('Delete template');
  await pressControl('Delete');

  expect(await screen.findByText('Write it once')).toBeOnTheScreen();
});

test('an edited template keeps its changes', async () => {
  await renderWithTemplate();
  await openTemplates('Mine');
  await pressControl(TEMPLATE.name);

  await fillFields({Subject: 'Your deposit'});
  await pressControl('Save');

  expect(await screen.findByText('Your deposit')).toBeOnTheScreen();
});

test('a preloaded template can be copied to Mine', async () => {
  await renderAppAsOwner();
  await openTemplates('Preloaded');
  await pressControl(/invoice/i);
  await pressControl('Make a copy');

  await fillFields({'Template name': 'Our invoice'});
  await pressControl('Save');

  expect(await screen.findByLabelText('Our invoice')).toBeOnTheScreen();
});

test('inserting a template keeps typed text and fills in the known placeholders', async () => {
  await renderWithTemplate();
  await composeMessage({
    To: 'Elena Rossi <elena@rossi.example>',
    Subject: '',
    Message: 'Typed first',
  });

  await insertTemplate();

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue(
    'Deposit for Oak & Ash',
  );
  expect(screen.getByLabelText('Message').props.value).toBe(
    'Typed first\nHi Elena, please pay {amount}. Maya Lind',
  );
});

test('the first name is filled in when the recipient is added later', async () => {
  await renderWithTemplate();
  await composeMessage({To: '', Message: ''});
  await insertTemplate();

  await fillFields({To: 'Elena Rossi <elena@rossi.example>'});

  expect(await screen.findByDisplayValue(/^Hi Elena,/)).toBeOnTheScreen();
});

test('the first name follows a corrected recipient', async () => {
  await renderWithTemplate();
  await composeMessage({To: 'Jonas Weber <jonas@weber.example>', Message: ''});
  await insertTemplate();
  fireEvent(screen.getByLabelText('To'), 'keyPress', {
    nativeEvent: {key: 'Backspace'},
  });

  await fillFields({To: 'Elena Rossi <elena@rossi.example>'});

  expect(await screen.findByDisplayValue(/^Hi Elena,/)).toBeOnTheScreen();
});

test('Send warns of an unfilled placeholder, and sends after confirmation', async () => {
  await renderWithTemplate();
  const recipient = await composeMessage();
  await insertTemplate();
  await pressControl('Send');
  await screen.findByText('Your message still says {first name}, {amount}.');

  await pressControl('Send anyway');

  expect(await deliverPendingMessages(recipient)).toHaveLength(1);
});
