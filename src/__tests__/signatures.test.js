import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {createFakeFile} from '../../dev/fakes/app/jest/fakeFiles';
import {fillFields, pressControl} from './support/actions';
import {composeMessage, sendAndDeliver} from './support/mail';
import {openBusinessItem} from './support/navigation';
import {waitForCachedQueries} from './support/offline';
import {pickImageWithoutAccess} from './support/pickers';
import {renderApp, renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

const PHOTO = createFakeFile({
  name: 'photo.png',
  mime: 'image/png',
  content: readFileSync('android/app/src/main/res/mipmap-mdpi/ic_launcher.png'),
});

async function openDesigner() {
  const result = await renderAppAsOwner({displayName: 'Maya Lind'});
  await openBusinessItem('Signatures');
  await screen.findByText('Sign off in style');
  await pressControl('New signature');
  return result;
}

async function saveAndListSignatures(owner) {
  await pressControl('Save');
  await screen.findByText('Signature saved');
  return (await server.requestApi(owner, 'GET', '/signatures')).items;
}

async function composeWithTwoSignatures() {
  const owner = await server.createOwner();
  await server.requestApi(owner, 'POST', '/signatures', {
    name: 'Maya',
    title: 'Founder',
    isDefault: true,
  });
  await server.requestApi(owner, 'POST', '/signatures', {
    name: 'Maya',
    title: 'Accounts',
  });
  const {platform} = await renderApp({user: owner});
  await waitForCachedQueries(platform, ['signatures']);
  return composeMessage();
}

test('the preview follows the fields as they are typed', async () => {
  await openDesigner();

  await fillFields({Title: 'Founder', Phone: '+1 202 555 0142'});

  expect(
    screen.getByLabelText('Signature: Maya Lind, Founder, +1 202 555 0142'),
  ).toBeOnTheScreen();
});

test('a signature is saved with its layout, links and photo', async () => {
  const {owner, platform} = await openDesigner();
  platform.imagePicker.pickImages.mockResolvedValueOnce([PHOTO]);
  await pressControl('Banner', 'radio');
  await pressControl('Add a link');
  await fillFields({'Link 1': 'harbor.example'});
  await pressControl('Choose');
  await screen.findByLabelText('Remove Photo');

  expect(await saveAndListSignatures(owner)).toMatchObject([
    {
      layout: 'banner',
      links: ['https://harbor.example'],
      photoUrl: expect.stringMatching(/^data:image/),
      isDefault: true,
    },
  ]);
});

test('with photos denied, the signature is saved without a photo', async () => {
  const {owner, platform} = await openDesigner();
  await pickImageWithoutAccess(platform, 'Choose');

  expect(await saveAndListSignatures(owner)).toMatchObject([
    {name: 'Maya Lind', photoUrl: null},
  ]);
});

test('an invalid link gets an error beside its field', async () => {
  await openDesigner();
  await pressControl('Add a link');
  await fillFields({'Link 1': 'our website'});

  await pressControl('Save');

  expect(await screen.findByText(/Enter a web address/)).toBeOnTheScreen();
});

test('a new message is sent with the default signature', async () => {
  const message = await sendAndDeliver(await composeWithTwoSignatures());

  expect(message.html).toContain('Founder');
});

test('another signature can be chosen in Compose', async () => {
  const recipient = await composeWithTwoSignatures();
  await pressControl('Choose a signature');
  await pressControl('Maya, Accounts');
  await screen.findByLabelText('Signature: Maya, Accounts');

  const message = await sendAndDeliver(recipient);

  expect(message.html).toContain('Accounts');
});
