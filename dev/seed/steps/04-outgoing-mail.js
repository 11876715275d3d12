import {createPdf} from '../../samples/createPdf.js';
import {CONTACTS} from '../../samples/messages.js';
import {getSeededUsers} from '../company.js';
import {createTimeline, getDayTime, getMinutesAgo} from '../createTimeline.js';

const MISTYPED_CONTACT = {name: 'Noah Park', address: 'naoh@parkglass.example'};

const PROPOSAL_PDF = createPdf('Proposal: garden room', [
  ['Cedar frame and cladding', '$16,900'],
  ['Built-in desk and storage', '$4,600'],
]);

export async function runSeedStep(devServer) {
  const timeline = createTimeline(devServer);
  const {maya, priya} = await getSeededUsers(devServer.context);

  devServer.sink.rejectAddress(MISTYPED_CONTACT.address);
  await timeline.sendAt(getDayTime(-2, '15:30'), maya, {
    to: [MISTYPED_CONTACT],
    subject: 'Reeded glass for four cabinet doors',
    text: 'Hi Noah,\n\nCould you quote for four panes of reeded glass, each 14 by 30 inches?\n\nThanks,\nMaya',
  });
  await timeline.sendAt(getDayTime(-1, '12:20'), maya, {
    to: [CONTACTS.oakline],
    subject: 'Order 5521',
    text: 'Please deliver to the workshop entrance on Harbor Street, not the showroom.\n\nThanks,\nMaya',
  });
  await timeline.sendAt(getMinutesAgo(50), priya, {
    to: [maya],
    subject: 'Site walk-through',
    text: 'Thursday at 2 works for the Webers, at 18 Mill Lane. I’ll bring the handle samples and the new drawings.\n\nPriya',
  });
  await timeline.sendAt(getMinutesAgo(40), maya, {
    to: [CONTACTS.hannah],
    subject: 'Payroll summary and saw receipt',
    text: 'Hi Hannah,\n\nBoth are signed and in the mail to you today.\n\nMaya',
    sendAt: getDayTime(2, '08:00'),
  });
  await timeline.saveDraftAt(getMinutesAgo(25), maya, {
    to: [CONTACTS.elena],
    cc: [priya],
    subject: 'Proposal for the garden room',
    text: 'Hi Elena,\n\nThe proposal is attached. Shall we go through it together?',
    pdf: {name: 'Proposal.pdf', content: PROPOSAL_PDF},
  });
}
