import {MAX_ATTACHMENT_TOTAL_BYTES} from '@firmpost/common/limits/mail';
import {screen} from '@testing-library/react-native';
import {createFakeFile, readFakeFile} from '../../dev/fakes/app/jest/fakeFiles';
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
import {renderApp, renderAppAsOwner} from './support/renderApp';

const PDF_FILE = createFakeFile({
  name: 'Plan für Küche.pdf',
  mime: 'application/pdf',
  content: [0x25, 0x50, 0x44, 0x46, 0x00, 0xff, 0x0d, 0x0a],
});

async function attachFile(platform, file = PDF_FILE) {
  platform.documentPicker.pickDocuments.mockResolvedValueOnce([file]);
  await pressControl('Attach a file');
}

function stallUploadAt(platform, progress) {
  platform.fileTransfer.uploadFile.mockImplementationOnce(
    ({onProgress, signal}) => {
      onProgress(progress);
      return new Promise((resolve, reject) =>
        signal.addEventListener('abort', reject),
      );
    },
  );
}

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

test('a file over the total size limit is rejected before any upload', async () => {
  const {platform} = await renderAppAsOwner();
  await composeMessage();

  await attachFile(platform, {
    ...PDF_FILE,
    size: MAX_ATTACHMENT_TOTAL_BYTES + 1,
  });

  expect(await screen.findByText(/can hold 25 MB of files/)).toBeOnTheScreen();
  expect(platform.fileTransfer.uploadFile).not.toHaveBeenCalled();
});

test('an upload shows its progress', async () => {
  const {platform} = await renderAppAsOwner();
  await composeMessage();
  stallUploadAt(platform, 0.4);

  await attachFile(platform);

  expect(
    await screen.findByLabelText(`Uploading ${PDF_FILE.name}`),
  ).toHaveAccessibilityValue({now: 40});
});

test('removing a file aborts its upload', async () => {
  const {platform} = await renderAppAsOwner();
  await composeMessage();
  stallUploadAt(platform, 0.4);
  await attachFile(platform);

  await pressControl(`Remove ${PDF_FILE.name}`);

  expect(platform.fileTransfer.uploadFile.mock.lastCall[0].signal.aborted).toBe(
    true,
  );
});

test('a failed upload can be retried', async () => {
  const {platform} = await renderAppAsOwner();
  const uploadFile = platform.fileTransfer.uploadFile.getMockImplementation();
  await composeMessage();
  platform.fileTransfer.uploadFile.mockResolvedValue({status: 500, body: ''});
  await attachFile(platform);
  await screen.findByLabelText(`Upload ${PDF_FILE.name} again`);
  platform.fileTransfer.uploadFile.mockImplementation(uploadFile);

  await pressControl(`Upload ${PDF_FILE.name} again`);

  expect(await screen.findByText('1 KB')).toBeOnTheScreen();
});

test('denied photo access offers the system settings', async () => {
  const {platform} = await renderAppAsOwner();
  await composeMessage();
  platform.imagePicker.pickImages.mockRejectedValueOnce({
    code: 'permission_denied',
  });

  await pressControl('Attach a photo');

  expect(
    await screen.findByText(/Allow access to your photos/),
  ).toBeOnTheScreen();
});
