import {screen, waitFor} from '@testing-library/react-native';
import {createFakeFile, readFakeFile} from '../../dev/fakes/app/jest/fakeFiles';
import {fillFields, pressControl} from './support/actions';
import {openSettingsItem} from './support/navigation';
import {renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

const MBOX =
  'From 17@xxx Tue Mar 05 09:00:00 +0000 2024\nX-Gmail-Labels: Inbox\nFrom: jonas@weberhaus.example\nSubject: Old quote\n\nHello\n';

async function importFile(file) {
  const rendered = await renderAppAsOwner();
  rendered.platform.documentPicker.pickDocuments.mockResolvedValue([
    createFakeFile(file),
  ]);
  await openSettingsItem('Import mail');
  await pressControl('From an mbox file');
  return rendered;
}

test('an mbox file is imported into the mailbox', async () => {
  const {owner} = await importFile({name: 'Takeout.mbox', content: MBOX});

  await screen.findByText('1 message imported.');

  const {items} = await server.requestApi(
    owner,
    'GET',
    '/messages?folder=inbox',
  );
  expect(items).toMatchObject([{subject: 'Old quote'}]);
});

test('a ZIP archive is explained without being uploaded', async () => {
  const {platform} = await importFile({name: 'takeout.zip'});

  await screen.findByText(/choose the \.mbox file inside/);

  expect(platform.fileTransfer.uploadFile).not.toHaveBeenCalled();
});

test('a misspelled IMAP server is reported', async () => {
  await renderAppAsOwner();
  await openSettingsItem('Import mail');
  await pressControl('From another account');

  await fillFields({
    'Your old address': 'maya@old.example',
    'Its password': 'secret',
    'IMAP server': 'imap.odl.example',
  });
  await pressControl('Start import');

  expect(
    await screen.findByText(/couldn’t find that server/),
  ).toBeOnTheScreen();
});

test('Delete account offers an export, which reaches the share sheet', async () => {
  const {platform} = await renderAppAsOwner();
  await openSettingsItem('Delete account');

  await pressControl('Export your data first');
  await pressControl('Download my data');

  await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalled());
  const [{uri}] = platform.share.shareFile.mock.lastCall;
  expect(readFakeFile(uri).toString('latin1')).toMatch(
    /^PK[^]*mail\.mbox[^]*calendar\.ics/,
  );
});
