import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {
  composeMessage,
  createExternalAddress,
  openConversation,
  receiveMessage,
  sendAndDeliver,
} from './support/mail';
import {openBusinessItem} from './support/navigation';
import {renderAppAsOwner} from './support/renderApp';

async function submitAlias(localPart) {
  const {owner} = await renderAppAsOwner({localPart: 'maya'});
  await openBusinessItem('Aliases');
  await pressControl('New alias');
  await fillFields({Address: localPart});
  await pressControl('Create alias');
  return owner;
}

async function createSalesAlias() {
  const owner = await submitAlias('Sales');
  const aliasAddress = owner.address.replace('maya', 'sales');
  await screen.findByText(`${aliasAddress} is ready`);
  return {owner, aliasAddress};
}

async function deleteAlias(aliasAddress) {
  await pressControl(`Options for ${aliasAddress}`);
  await pressControl('Delete alias');
  await pressControl('Delete');
}

async function returnToInbox() {
  await pressControl('Back');
  await pressControl('Mail', 'tab');
}

test('acceptance check 8: mail to an alias arrives in Inbox, and the reply hides the real address', async () => {
  const {owner, aliasAddress} = await createSalesAlias();
  const sender = createExternalAddress();
  await receiveMessage(owner, {from: sender, to: aliasAddress});
  await returnToInbox();
  await openConversation();
  await pressControl('Reply');

  const reply = await sendAndDeliver(sender);

  expect(reply.sender).toBe(aliasAddress);
  expect(JSON.stringify(reply)).not.toContain(owner.address);
});

test('an alias can be chosen as From', async () => {
  const {owner, aliasAddress} = await createSalesAlias();
  await returnToInbox();
  const recipient = await composeMessage();
  await pressControl(`From ${owner.address}`);
  await pressControl(aliasAddress);
  await screen.findByLabelText(`From ${aliasAddress}`);

  expect(await sendAndDeliver(recipient)).toMatchObject({sender: aliasAddress});
});

test('mail to an alias that is switched off is rejected', async () => {
  const {owner, aliasAddress} = await createSalesAlias();

  fireEvent(screen.getByLabelText(aliasAddress), 'valueChange', false);

  await waitFor(() =>
    expect(receiveMessage(owner, {to: aliasAddress})).rejects.toThrow('550'),
  );
});

test('a reply to mail for a deleted alias is not sent from the real address unasked', async () => {
  const {owner, aliasAddress} = await createSalesAlias();
  await receiveMessage(owner, {to: aliasAddress});
  await deleteAlias(aliasAddress);
  await screen.findByText('Alias deleted');
  await returnToInbox();
  await openConversation();

  await pressControl('Reply');

  expect(
    await screen.findByText(/This address can’t send any more/),
  ).toBeOnTheScreen();
});

test('a deleted alias leaves the list', async () => {
  const {aliasAddress} = await createSalesAlias();

  await deleteAlias(aliasAddress);

  expect(
    await screen.findByText('One inbox, many addresses'),
  ).toBeOnTheScreen();
});

test('a mailbox’s own name is rejected beside the field', async () => {
  await submitAlias('maya');

  expect(await screen.findByRole('alert')).toHaveTextContent(/taken|in use/);
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('maya');
});
