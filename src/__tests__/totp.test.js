import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {openSettingsItem} from './support/navigation';
import {renderApp, renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

async function enableTotpInApp() {
  const {owner, platform} = await renderAppAsOwner();
  await openSettingsItem('Two-step sign-in');
  await pressControl('Set it up');
  await fillFields({'Your password': owner.password});
  await pressControl('Continue');
  await pressControl('Copy setup key');
  const [secret] = platform.clipboard.setString.mock.lastCall;
  const {code} = await server.postConsole('/api/totp/code', {secret});
  await fillFields({Code: code});
  await pressControl('Turn on');
  await pressControl('Copy recovery codes');
  const [, recoveryCode] =
    platform.clipboard.setString.mock.lastCall[0].split('\n');
  return {owner, platform, secret, recoveryCode};
}

async function passFirstFactor() {
  const user = await server.postConsole(
    '/api/totp/enable',
    await server.createOwner(),
  );
  await renderApp();
  await fillFields({Email: user.email, Password: user.password});
  await pressControl('Sign in');
  return user;
}

test('setup shows recovery codes that the server accepts', async () => {
  const {owner, recoveryCode} = await enableTotpInApp();
  const {totpToken} = await server.requestApi(
    null,
    'POST',
    '/auth/login',
    owner,
  );

  const session = await server.requestApi(null, 'POST', '/auth/totp', {
    totpToken,
    code: recoveryCode,
  });

  expect(session.userId).toBe(owner.userId);
});

test('setup stores neither the secret nor a recovery code on the device', async () => {
  const {platform, secret, recoveryCode} = await enableTotpInApp();

  const keys = await platform.storage.getAllKeys();
  const rows = await Promise.all(keys.map(platform.storage.getItem));

  expect(rows.join('')).not.toMatch(
    new RegExp(`${secret}|${recoveryCode.replace('-', '-?')}`),
  );
});

test('signing in takes the code from the authenticator app', async () => {
  const {totpCode} = await passFirstFactor();

  await fillFields({Code: totpCode});
  await pressControl('Sign in');

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('signing in with a recovery code leaves one fewer', async () => {
  const {recoveryCodes} = await passFirstFactor();

  await pressControl('Use a recovery code');
  await fillFields({'Recovery code': recoveryCodes[0]});
  await pressControl('Sign in');

  await openSettingsItem('Two-step sign-in');
  expect(await screen.findByText('You have 9 unused codes')).toBeOnTheScreen();
});
