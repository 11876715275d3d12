const createMove = (icon, targetFolder) => ({
  icon,
  commandType: 'moveThreads',
  targetFolder,
});
const createUpdate = (icon, changes) => ({
  icon,
  commandType: 'updateThreads',
  changes,
});

/** What the user can do to conversations. An action's label is `mail.actions.<name>`. */
export const THREAD_ACTIONS = {
  archive: createMove('archive-outline', 'archive'),
  moveToInbox: createMove('inbox-arrow-down-outline', 'inbox'),
  restore: createMove('restore', 'inbox'),
  reportSpam: createMove('alert-octagon-outline', 'spam'),
  trash: createMove('trash-can-outline', 'trash'),
  notSpam: {
    icon: 'shield-check-outline',
    commandType: 'markNotSpam',
    targetFolder: 'inbox',
  },
  deleteForever: {icon: 'delete-forever-outline', commandType: 'deleteThreads'},
  markRead: createUpdate('email-open-outline', {isRead: true}),
  markUnread: createUpdate('email-mark-as-unread', {isRead: false}),
  star: createUpdate('star-outline', {isStarred: true}),
  unstar: createUpdate('star-off-outline', {isStarred: false}),
};

const FOLDER_ACTIONS = {
  inbox: {move: 'archive', remove: 'trash', report: 'reportSpam'},
  sent: {move: 'archive', remove: 'trash'},
  drafts: {remove: 'trash'},
  scheduled: {},
  archive: {move: 'moveToInbox', remove: 'trash', report: 'reportSpam'},
  spam: {move: 'notSpam', remove: 'trash'},
  trash: {move: 'restore', remove: 'deleteForever'},
};

/**
 * Returns the names of the actions that apply to `conversations` in `folder`, by role:
 * `{move, remove, read, star, report}`. Search results, which have no folder, act as Inbox.
 */
export function getAvailableActions(folder, conversations) {
  const {move, remove, report} = FOLDER_ACTIONS[folder ?? 'inbox'];
  return {
    move,
    remove,
    read: conversations.some(row => row.unreadCount > 0)
      ? 'markRead'
      : 'markUnread',
    star: conversations.every(row => row.isStarred) ? 'unstar' : 'star',
    report,
  };
}
