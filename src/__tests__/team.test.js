import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {openBusinessItem} from './support/navigation';
import {renderApp, renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

async function renderTeammate() {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  await renderApp({user: owner});
  await openBusinessItem('Team');
  await pressControl('Tom Okafor');
  return {owner, teammate};
}

test('a member sees no Team or Domain row', async () => {
  await renderApp({
    user: await server.createTeammate(await server.createOwner()),
  });

  await pressControl('Business', 'tab');

  await screen.findByText('Your company');
  expect(screen.queryAllByRole('button', {name: /^(Team|Domain)$/})).toEqual(
    [],
  );
});

test('adding a teammate shows a temporary password that signs in', async () => {
  const {owner} = await renderAppAsOwner();
  await openBusinessItem('Team');

  await pressControl('Add teammate');
  await fillFields({Name: 'Priya Nair'});
  await pressControl('Create mailbox');

  const password = (await screen.findByTestId('temporary-password')).props
    .children;
  const signIn = server.requestApi(null, 'POST', '/auth/login', {
    email: `priya@${owner.domain.name}`,
    password,
  });
  await expect(signIn).resolves.toHaveProperty('accessToken');
});

test('a taken address is reported beside its field and the name is kept', async () => {
  await renderAppAsOwner();
  await openBusinessItem('Team');

  await pressControl('Add teammate');
  await fillFields({Name: 'Maya Berg'});
  await pressControl('Create mailbox');

  expect(await screen.findByText('That address is taken.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Berg');
});

test('an admin changes the role of a teammate', async () => {
  await renderTeammate();

  await pressControl('Admin', 'radio');

  await screen.findByText('Tom Okafor is now an admin');
  expect(screen.getByRole('radio', {name: 'Admin'})).toBeChecked();
});

test('a reset for a teammate with a recovery address shows no password', async () => {
  await renderTeammate();

  await pressControl('Reset password');
  await pressControl('Reset');

  await screen.findByText('Reset link sent to Tom Okafor');
  expect(screen.queryByText('Temporary password')).not.toBeOnTheScreen();
});

test('removing a teammate transfers their address to the admin by default', async () => {
  const {owner, teammate} = await renderTeammate();

  await pressControl('Remove from team');
  await pressControl('Remove and hand over');

  await screen.findByText('Just you so far');
  const {fromAddresses} = await server.requestApi(owner, 'GET', '/me');
  expect(fromAddresses).toContain(teammate.address);
});

test('deleting the mail of a teammate requires their address', async () => {
  await renderTeammate();
  await pressControl('Remove from team');

  await pressControl('Delete their mail', 'radio');
  await pressControl('Remove and delete mail');

  expect(
    await screen.findByText('Type their full address exactly.'),
  ).toBeOnTheScreen();
});
