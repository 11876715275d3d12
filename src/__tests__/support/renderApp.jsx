import {render, waitFor} from '@testing-library/react-native';
import App from '../../../App';
import {createFakePlatform} from '../../../dev/fakes/app/jest/createFakePlatform';
import {createSessionStorage} from '../../services/sessionStorage';
import {server} from './server';

/**
 * Renders the app, signed in as `user` if given, and returns `{platform, unmount}`.
 * To restart it, unmount it and pass the same `platform`.
 */
export async function renderApp({
  user,
  platform = createFakePlatform(),
  apiUrl = server.apiUrl,
} = {}) {
  if (user) {
    await createSessionStorage(platform).saveSession(user.session);
  }
  platform.splashScreen.hide.mockClear();
  const {unmount} = render(<App platform={platform} apiUrl={apiUrl} />);
  await waitFor(() => expect(platform.splashScreen.hide).toHaveBeenCalled());
  return {platform, unmount};
}

/** Creates an owner from the options of `server.createOwner`, and renders the app signed in. */
export async function renderAppAsOwner(options) {
  const owner = await server.createOwner(options);
  return {owner, ...(await renderApp({user: owner}))};
}
