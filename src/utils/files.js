import {KIBIBYTE, MEBIBYTE} from '@firmpost/common/units';

const FILE_ICONS = [
  [/^image\//, 'file-image'],
  [/^video\//, 'file-video'],
  [/^audio\//, 'file-music'],
  [/pdf/, 'file-pdf-box'],
  [/spreadsheet|excel|csv/, 'file-table'],
  [/presentation|powerpoint/, 'file-presentation-box'],
  [/zip|compressed/, 'folder-zip'],
  [/calendar|\/ics/, 'calendar'],
  [/^message\//, 'email'],
];

export function getFileIcon(mime) {
  return (
    FILE_ICONS.find(([pattern]) => pattern.test(mime))?.[1] ?? 'file-document'
  );
}

export function formatFileSize(byteCount, t) {
  return byteCount < MEBIBYTE
    ? t('common.kilobytes', {size: Math.ceil(byteCount / KIBIBYTE)})
    : t('common.megabytes', {size: Number((byteCount / MEBIBYTE).toFixed(1))});
}

export function isBlockedFile({scanStatus}) {
  return scanStatus === 'infected' || scanStatus === 'unscannable';
}
