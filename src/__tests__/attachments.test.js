import {MAX_ATTACHMENT_TOTAL_BYTES} from '@firmpost/common/limits/mail';
import {screen} from '@testing-library/react-native';
import {pressControl} from './support/actions';
import {composeMessage} from './support/mail';
import {PDF_FILE, attachFile, pickImageWithoutAccess} from './support/pickers';
import {renderAppAsOwner} from './support/renderApp';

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

  await pickImageWithoutAccess(platform, 'Attach a photo');

  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
});
