import {screen} from '@testing-library/react-native';
import {createFakeFile} from '../../../dev/fakes/app/jest/fakeFiles';
import {pressControl} from './actions';

export const PDF_FILE = createFakeFile({
  name: 'Plan für Küche.pdf',
  mime: 'application/pdf',
  content: [0x25, 0x50, 0x44, 0x46, 0x00, 0xff, 0x0d, 0x0a],
});

/** Picks `file` in an open Compose screen. */
export async function attachFile(platform, file = PDF_FILE) {
  platform.documentPicker.pickDocuments.mockResolvedValueOnce([file]);
  await pressControl('Attach a file');
}

/** Presses `controlName` with photo access denied, and waits for the explanation. */
export async function pickImageWithoutAccess(platform, controlName) {
  platform.imagePicker.pickImages.mockRejectedValueOnce({
    code: 'permission_denied',
  });
  await pressControl(controlName);
  await screen.findByText(/Allow access to your photos/);
}
