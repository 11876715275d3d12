import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {fillFields, pressControl} from './support/actions';
import {openSettingsItem} from './support/navigation';
import {renderApp, renderAppAsOwner} from './support/renderApp';
import {createUniqueName, server} from './support/server';

async function signOut() {
  await openSettingsItem('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await screen.findByText('New here?');
}

async function signIn({address, password}) {
  await fillFields({Email: address, Password: password});
  await pressControl('Sign in');
}

async function launchFromLink(path, {email}) {
  const code = await server.getMailedCode(email);
  Linking.getInitialURL.mockResolvedValueOnce(
    `firmpost://${path}?${new URLSearchParams({email, code})}`,
  );
  await renderApp();
}

test('a password opens the inbox', async () => {
  const owner = await server.createOwner();
  await renderApp();

  await signIn(owner);

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('a wrong password is reported and the email is kept', async () => {
  const {address} = await server.createOwner();
  await renderApp();

  await signIn({address, password: 'not the password'});

  expect(
    await screen.findByText('That email and password don’t match.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(address);
});

test('the code of a magic link opens the inbox', async () => {
  const {email} = await server.createOwner();
  await renderApp();
  await fillFields({Email: email});
  await pressControl('Email me a sign-in link');
  await screen.findByText('Check your email');

  await fillFields({Code: await server.getMailedCode(email)});
  await pressControl('Sign in');

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('a confirmed magic link opens the inbox', async () => {
  const owner = await server.createOwner({
    email: `${createUniqueName('maya')}+work@external.example`,
  });
  await server.requestApi(null, 'POST', '/auth/magic', owner);

  await launchFromLink('sign-in', owner);
  await pressControl('Sign in');

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('a reset link asks only for the new password', async () => {
  const owner = await server.createOwner();
  await server.requestApi(null, 'POST', '/auth/password-reset', owner);
  await launchFromLink('reset-password', owner);

  await fillFields({'New password': 'a different password'});
  await pressControl('Save and sign in');

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('Forgot mails a reset link to the typed address', async () => {
  const {email} = await server.createOwner();
  await renderApp();
  await fillFields({Email: email});

  await pressControl('Forgot?');
  await pressControl('Send reset link');

  await screen.findByText('Choose a new password');
  expect(await server.listExternalMessages(email)).toMatchObject([
    {subject: 'Reset your Firmpost password'},
  ]);
});

test('a revoked session returns to Welcome', async () => {
  const {owner} = await renderAppAsOwner();
  await screen.findByText('Inbox');

  await server.requestApi(null, 'POST', '/auth/logout', owner.session);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('signing out removes the tokens from the device', async () => {
  const {platform} = await renderAppAsOwner();

  await signOut();

  expect(await platform.keychain.getRefreshToken()).toBeNull();
  expect(await platform.storage.getItem('session')).toBeNull();
});

test('the next user on the device sees only their own account', async () => {
  const nextOwner = await server.createOwner();
  await renderAppAsOwner();
  await signOut();

  await signIn(nextOwner);

  await screen.findByText('Inbox');
  expect(screen.getByText(nextOwner.address)).toBeOnTheScreen();
});
