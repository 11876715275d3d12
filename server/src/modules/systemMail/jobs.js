import {sendSystemMail} from './sendSystemMail.js';

export const jobs = {
  sendNotice: (context, {recipient, content}) =>
    sendSystemMail(context, recipient, content),
};
