import {createPdf} from '../../samples/createPdf.js';
import {createTimberImage} from '../../samples/images.js';
import {CONTACTS} from '../../samples/messages.js';
import {getSeededUsers} from '../company.js';
import {createTimeline, getDayTime, getMinutesAgo} from '../createTimeline.js';

const {jonas, elena, sam} = CONTACTS;

const QUOTE_PDF = createPdf('Quote 2087: kitchen refit', [
  ['Cabinets with solid oak fronts', '$11,400'],
  ['Island with oak countertop', '$3,850'],
  ['Removal and fitting, 8 days', '$3,200'],
  ['Total', '$18,450'],
]);

const FLOOR_PLAN_PDF = createPdf('18 Mill Lane: kitchen floor plan', [
  ['Sink wall', '14 ft 2 in'],
  ['Range wall', '11 ft 6 in'],
  ['Island', '7 ft x 3 ft'],
]);

async function seedKitchenRefit(timeline, {maya, tom}) {
  const quote = await timeline.sendAt(getDayTime(-1, '15:10'), maya, {
    to: [jonas],
    cc: [tom],
    subject: 'Kitchen refit: final quote',
    trackReceipt: true,
    text: 'Hi Jonas,\n\nHere is the final quote with the oak fronts and the longer island. The price holds for 30 days.\n\nBest,\nMaya',
    pdf: {name: 'Quote 2087.pdf', content: QUOTE_PDF},
  });
  for (const time of [
    getDayTime(-1, '18:20'),
    getDayTime(-1, '21:05'),
    getMinutesAgo(39),
  ]) {
    await timeline.openAt(time, quote);
  }
  await timeline.receiveAt(getDayTime(-1, '18:32'), maya, {
    replyToSent: quote,
    from: jonas,
    text: 'Thanks, Maya. We’ll go through it tonight and I’ll come back to you tomorrow.',
  });
  await timeline.organizeThread(maya, quote, {isRead: true});
  await timeline.receiveAt(getMinutesAgo(17), maya, {
    replyToSent: quote,
    from: jonas,
    cc: {name: tom.name, address: tom.address},
    text: 'Hi Maya,\n\nLooks good to us. Could we start the week of the 25th? The updated floor plan is attached, with the finish we liked.\n\nBest,\nJonas',
    attachments: [
      {filename: 'Floor plan.pdf', content: FLOOR_PLAN_PDF},
      {filename: 'Oak finish.png', content: createTimberImage('oak')},
    ],
  });
}

async function seedInvoice(timeline, {maya}) {
  const invoice = await timeline.sendAt(getDayTime(-4, '09:20'), maya, {
    to: [elena],
    subject: 'Invoice 1042',
    trackReceipt: true,
    text: 'Hi Elena,\n\nThe invoice for the studio shelving is attached. It was a pleasure to build.\n\nMaya',
    pdf: {
      name: 'Invoice 1042.pdf',
      content: createPdf('Invoice 1042', [
        ['Studio shelving in white ash', '$4,280'],
      ]),
    },
  });
  await timeline.openAt(getDayTime(-1, '10:58'), invoice);
  await timeline.receiveAt(getDayTime(-1, '11:15'), maya, {
    replyToSent: invoice,
    from: elena,
    text: 'Paid this morning, thank you again for the beautiful work. Shall we talk about the garden room next?\n\nElena',
  });
  await timeline.organizeThread(maya, invoice, {isRead: true, isStarred: true});
}

async function seedShopFitOut(timeline, {maya}) {
  const inquiry = await timeline.receiveAt(getDayTime(-3, '16:48'), maya, {
    from: sam,
    subject: 'Shop fit-out estimate',
    text: 'Hi Maya,\n\nWe signed the lease on the second shop! Could you give me a rough figure for a counter and a wall of shelving like the first?\n\nSam',
  });
  const estimate = await timeline.sendAt(getDayTime(-2, '10:05'), maya, {
    replyToMessageId: inquiry.id,
    to: [sam],
    subject: 'Re: Shop fit-out estimate',
    text: 'Congratulations, Sam!\n\nAs promised, a first estimate: about $9,000 for the counter in walnut and $3,500 for the shelving.\n\nMaya',
  });
  await timeline.receiveAt(getDayTime(-2, '13:40'), maya, {
    replyToSent: estimate,
    from: sam,
    text: 'That’s within budget. Come by for a coffee and bring the tape measure.',
  });
  await timeline.organizeThread(maya, inquiry, {isRead: true});
}

export async function runSeedStep(devServer) {
  const timeline = createTimeline(devServer);
  const users = await getSeededUsers(devServer.context);
  await seedInvoice(timeline, users);
  await seedShopFitOut(timeline, users);
  await seedKitchenRefit(timeline, users);
}
