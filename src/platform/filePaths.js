// File systems allow 255 bytes, and one character takes up to four.
const MAX_FILE_NAME_LENGTH = 63;

/** Makes `name` safe inside one directory, and in a path that is parsed as a URI. Truncation keeps the extension. */
export function sanitizeFileName(name) {
  const characters = Array.from(name.replace(/[/\\:*?"<>|%#]/g, '_'));
  const truncatedName = characters.slice(-MAX_FILE_NAME_LENGTH).join('');
  return truncatedName.replace(/^\.+/, '') || 'file';
}

export function convertPathToUri(path) {
  return `file://${encodeURI(path)}`;
}

/** react-native-fs strips `file://` without decoding the rest. It reads a `content://` URI as it is. */
export function convertUriToPath(uri) {
  return uri.startsWith('file://')
    ? decodeURIComponent(uri.replace('file://', ''))
    : uri;
}
