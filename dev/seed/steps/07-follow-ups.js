import {markNotificationsRead} from '../../../server/src/modules/notifications/index.js';
import {getSeededUsers} from '../company.js';
import {createTimeline, getMinutesAgo} from '../createTimeline.js';

const MINUTES_PER_DAY = 24 * 60;

export async function runSeedStep(devServer) {
  const timeline = createTimeline(devServer);
  const {maya} = await getSeededUsers(devServer.context);
  await markNotificationsRead(devServer.context, maya.mailboxId, {
    kind: 'receipt',
  });

  await timeline.sendAt(getMinutesAgo(3 * MINUTES_PER_DAY + 71), maya, {
    to: [{name: 'Lena Fischer', address: 'lena@fischerdental.example'}],
    subject: 'Reception desk',
    text: 'Hi Lena,\n\nThe curved desk in walnut comes to $6,200, fitted. Shall I pencil you in for next month?\n\nMaya',
    followUpDays: 3,
  });
  const estimate = await timeline.sendAt(getMinutesAgo(95), maya, {
    to: [{name: 'Noor Haddad', address: 'noor@haddadbooks.example'}],
    subject: 'Library wall estimate',
    text: 'Hi Noor,\n\nAs promised, a first estimate for the library wall with its rolling ladder: about $7,800 in white oak.\n\nMaya',
    trackReceipt: true,
    followUpDays: 3,
  });
  await timeline.openAt(getMinutesAgo(32), estimate);
}
