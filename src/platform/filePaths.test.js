import {
  convertPathToUri,
  convertUriToPath,
  sanitizeFileName,
} from './filePaths';

test.each([
  ['../../session', '_.._session'],
  ['Invoice #12, 50%.pdf', 'Invoice _12, 50_.pdf'],
  ['..', 'file'],
  [`${'ü'.repeat(100)}.pdf`, `${'ü'.repeat(59)}.pdf`],
])('sanitizeFileName turns %s into %s', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('convertUriToPath reverses convertPathToUri', () => {
  const path = '/cache/Plan für Küche.pdf';

  expect(convertUriToPath(convertPathToUri(path))).toBe(path);
});

test('convertUriToPath keeps a content URI encoded', () => {
  const uri = 'content://media/document/image%3A12';

  expect(convertUriToPath(uri)).toBe(uri);
});
