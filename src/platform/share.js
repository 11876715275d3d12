import Share from 'react-native-share';

/** Both functions also resolve when the user dismisses the share sheet. */
export const share = {
  async shareText({title, message}) {
    await Share.open({title, subject: title, message, failOnCancel: false});
  },

  async shareFile({uri, name, mime}) {
    await Share.open({title: name, url: uri, type: mime, failOnCancel: false});
  },
};
