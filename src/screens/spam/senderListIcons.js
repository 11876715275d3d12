export const SENDER_LIST_ICONS = {
  blocked: 'account-cancel-outline',
  allowed: 'account-check-outline',
};
