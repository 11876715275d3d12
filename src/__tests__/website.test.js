import {screen, waitFor} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {openBusinessItem} from './support/navigation';
import {setAirplaneMode} from './support/offline';
import {pickImageWithoutAccess} from './support/pickers';
import {renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

async function openBuilder() {
  const result = await renderAppAsOwner();
  await openBusinessItem('Website');
  await screen.findByTestId('site-preview', {includeHiddenElements: true});
  return result;
}

async function publishSite() {
  await pressControl('Publish');
  await screen.findByText('Your website is live');
}

const fetchSite = ({domain}) => fetch(`${server.apiUrl}/sites/${domain.name}`);

test('the preview shows the real page as it is typed', async () => {
  await openBuilder();

  await fillFields({Tagline: 'Fine joinery'});

  await waitFor(() =>
    expect(
      screen.getByTestId('site-preview', {includeHiddenElements: true}),
    ).toHaveTextContent(/Fine joinery/),
  );
});

test('Publish puts the typed text on the public site', async () => {
  const {owner} = await openBuilder();
  await fillFields({About: 'Since 1998.'});

  await publishSite();

  expect(await (await fetchSite(owner)).text()).toContain('Since 1998.');
});

test('Publish without a business name shows an error beside the field', async () => {
  await openBuilder();
  await fillFields({'Business name': ''});

  await pressControl('Publish');

  expect(await screen.findByRole('alert')).toHaveTextContent(/business/i);
});

test('Unpublish takes the site down', async () => {
  const {owner} = await openBuilder();
  await publishSite();

  await pressControl('Unpublish');
  await pressControl('Take it down');

  await waitFor(async () => expect((await fetchSite(owner)).status).toBe(404));
});

test('with photos denied, the site is published without a logo', async () => {
  const {owner, platform} = await openBuilder();
  await pickImageWithoutAccess(platform, 'Choose');

  await publishSite();

  expect(await server.requestApi(owner, 'GET', '/website')).toMatchObject({
    published: true,
    logoUrl: null,
  });
});

test('Publish is disabled offline', async () => {
  const {platform} = await openBuilder();

  setAirplaneMode(platform, true);

  expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled();
});
