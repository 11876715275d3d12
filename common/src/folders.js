/** Every folder, in display order. */
export const FOLDERS = [
  'inbox',
  'sent',
  'drafts',
  'scheduled',
  'archive',
  'spam',
  'trash',
];

/** Folders whose messages are left out of conversations and searches in the others. */
export const ISOLATED_FOLDERS = ['spam', 'trash'];

export const MOVE_TARGET_FOLDERS = ['inbox', 'archive', 'spam', 'trash'];

export const LIST_FILTERS = [
  'unread',
  'starred',
  'attachments',
  'opened',
  'waiting',
];
