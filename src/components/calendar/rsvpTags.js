/** The tone and icon of each RSVP. */
export const RSVP_TAGS = {
  accepted: {tone: 'success', icon: 'check'},
  tentative: {tone: 'warning', icon: 'help'},
  declined: {tone: 'danger', icon: 'close'},
  pending: {tone: 'neutral'},
};
