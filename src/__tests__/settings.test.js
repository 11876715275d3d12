import {screen, waitFor} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {openSettingsItem} from './support/navigation';
import {renderApp, renderAppAsOwner} from './support/renderApp';
import {createUniqueName, server} from './support/server';

async function renderSetting(rowLabel) {
  const rendered = await renderAppAsOwner();
  await openSettingsItem(rowLabel);
  return rendered;
}

test('a new display name shows in Settings', async () => {
  await renderSetting('Profile');

  await fillFields({'Your name': 'Maya Berg'});
  await pressControl('Save');

  expect(await screen.findByText('Maya Berg')).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await renderSetting('Profile');
  await fillFields({'Your name': 'Maya Berg'});

  await pressControl('Back');
  await pressControl('Discard');

  expect(await screen.findByText('Maya Lind')).toBeOnTheScreen();
});

test('the recovery address changes with the password and a code', async () => {
  const email = `${createUniqueName('maya')}@external.example`;
  const {owner} = await renderSetting('Recovery address');
  await fillFields({
    'New recovery address': email,
    'Your password': owner.password,
  });
  await pressControl('Send code');
  await screen.findByLabelText('Code');

  await fillFields({Code: await server.getMailedCode(email)});
  await pressControl('Confirm');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('a wrong current password is reported without signing out', async () => {
  await renderSetting('Change password');

  await fillFields({
    'Current password': 'not the password',
    'New password': 'a different password',
  });
  await pressControl('Save');

  expect(
    await screen.findByText('That isn’t your password.'),
  ).toBeOnTheScreen();
});

test('another device can be signed out', async () => {
  const {owner} = await renderAppAsOwner();
  await server.requestApi(null, 'POST', '/auth/login', {
    ...owner,
    deviceName: 'Pixel 9',
  });
  await openSettingsItem('Signed-in devices');

  await pressControl('Sign out Pixel 9');
  await screen.findByText('Sign out Pixel 9?');
  await pressControl('Sign out');

  expect(await screen.findByText('No other devices')).toBeOnTheScreen();
});

test('the appearance survives a restart', async () => {
  const {platform, unmount} = await renderSetting('Appearance');
  await pressControl('Dark');
  await waitFor(() =>
    expect(platform.device.setAppearance).toHaveBeenLastCalledWith('dark'),
  );

  unmount();
  await renderApp({platform});

  expect(platform.device.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('a feature request is confirmed', async () => {
  await renderSetting('Request a feature');

  await fillFields({'Your idea': 'Shared inboxes'});
  await pressControl('Send request');

  expect(
    await screen.findByText('Thanks, your request was sent'),
  ).toBeOnTheScreen();
});

test('deleting the account signs out and says how long it can be kept', async () => {
  const {owner} = await renderSetting('Delete account');

  await fillFields({'Your password': owner.password});
  await pressControl('Delete the company');

  expect(
    await screen.findByText(/will be deleted in 28 days/),
  ).toBeOnTheScreen();
});

test('signing in before the purge offers to keep the account', async () => {
  const owner = await server.createOwner();
  await server.requestApi(owner, 'POST', '/me/deletion', owner);
  await renderApp({
    user: {
      session: await server.requestApi(null, 'POST', '/auth/login', owner),
    },
  });

  await pressControl('Keep my account');

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});
