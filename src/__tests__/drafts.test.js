import {screen} from '@testing-library/react-native';
import {readFakeFile} from '../../dev/fakes/app/jest/fakeFiles';
import {fillFields, pressControl} from './support/actions';
import {
  SENDER_ADDRESS,
  composeMessage,
  createExternalAddress,
  expectServerSubjects,
  openConversation,
  openFolder,
  renderInbox,
  sendAndDeliver,
} from './support/mail';
import {PDF_FILE, attachFile} from './support/pickers';
import {renderApp, renderAppAsOwner} from './support/renderApp';

test('a draft is saved while Compose is still open', async () => {
  const {owner} = await renderAppAsOwner();

  await composeMessage({Subject: 'Unfinished'});

  await expectServerSubjects(owner, 'drafts', ['Unfinished']);
});

test('a draft with Cc and a PDF survives a restart and is sent with the same bytes', async () => {
  const {owner, platform, unmount} = await renderAppAsOwner();
  const ccAddress = createExternalAddress();
  const recipient = await composeMessage({Cc: ccAddress});
  await attachFile(platform);
  await screen.findByText('1 KB');
  await pressControl('Close');
  await expectServerSubjects(owner, 'drafts', ['Proposal']);
  unmount();

  await renderApp({platform});
  await openFolder('Drafts');
  await openConversation('Proposal');
  const message = await sendAndDeliver(ccAddress);

  expect(message).toMatchObject({
    recipients: expect.arrayContaining([recipient, ccAddress]),
    subject: 'Proposal',
    text: expect.stringContaining('Here it is.'),
    attachments: [
      {
        filename: PDF_FILE.name,
        content: readFakeFile(PDF_FILE.uri).toString('base64'),
      },
    ],
  });
});

test('Discard deletes a saved draft', async () => {
  const {owner} = await renderAppAsOwner();
  await composeMessage();
  await expectServerSubjects(owner, 'drafts', ['Proposal']);

  await pressControl('More');
  await pressControl('Discard draft');
  await pressControl('Discard');

  await expectServerSubjects(owner, 'drafts', []);
});

test('a pasted list becomes one chip for each recipient', async () => {
  await renderAppAsOwner();

  await composeMessage({To: 'Ann <a@x.example>; b@y.example,'});

  expect(screen.getByLabelText('a@x.example')).toHaveTextContent(/Ann/);
  expect(screen.getByLabelText('b@y.example')).toBeOnTheScreen();
});

test('a past correspondent completes a typed name', async () => {
  await renderInbox();
  await composeMessage({To: 'web'});

  await pressControl('Jonas Weber');

  expect(await screen.findByLabelText(SENDER_ADDRESS)).toBeOnTheScreen();
});

test('a link typed without a scheme is delivered as an https link', async () => {
  await renderAppAsOwner();
  const recipient = await composeMessage();
  await pressControl('Formatting');
  await pressControl('Link');
  await fillFields({
    'Web address': 'harbor.example/work',
    'Text to show': 'Our work',
  });
  await pressControl('Insert link');
  await screen.findByDisplayValue(/Here it is.\sOur work/);

  const message = await sendAndDeliver(recipient);

  expect(message.html).toMatch(
    /<a [^>]*href="https:\/\/harbor.example\/work"[^>]*>Our work<\/a>/,
  );
});
