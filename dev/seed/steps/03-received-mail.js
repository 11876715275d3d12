import {setSenderRule} from '../../../server/src/modules/spam/index.js';
import {
  CONTACTS,
  createInfectedMessage,
  createInquiry,
  createNewsletter,
  createPhotoMessage,
  createShippingNotice,
  createSpam,
} from '../../samples/messages.js';
import {getSeededUsers} from '../company.js';
import {createTimeline, getDayTime, getMinutesAgo} from '../createTimeline.js';

const READ = {isRead: true};

const TAX_REMINDER = {
  from: CONTACTS.hannah,
  subject: 'Quarterly accounts: two things to sign',
  html: '<p>Hi Maya,</p><p>A good quarter: revenue is up <b>18%</b>. Before I file, I need:</p><ul><li>the signed payroll summary</li><li>the receipt for the new table saw</li></ul><p>Friday would be perfect.</p><p>Hannah</p>',
};

const CHISEL_ORDER = {
  from: {name: '田中 健二', address: 'kenji@tanaka-hamono.example'},
  subject: 'Your chisels are ready / 鑿が完成しました',
  text: 'Dear Ms. Lind,\n\nYour set of ten chisels is finished and ships from Miki this week.\n\nご注文ありがとうございます。今週中に発送いたします。\n\nKenji Tanaka',
};

const INSURANCE_CONFIRMATION = {
  from: {name: 'Keystone Insurance', address: 'service@keystone.example'},
  subject: 'Your workshop policy has been renewed',
  text: 'Your cover continues for another twelve months. There is nothing you need to do.',
};

const TRADE_SHOW_OFFER = {
  from: {name: 'Woodworking Expo', address: 'hello@woodexpo.example'},
  subject: 'Last stands available',
  text: 'A few corner stands are left for the spring show.',
};

const COLD_PITCH = {
  from: {name: 'Rank Rocket', address: 'deals@rankrocket.example'},
  subject: 'Quick question about your website',
  text: 'Just bumping this to the top of your inbox. We can get you to page one in seven days.',
};

export async function runSeedStep(devServer) {
  const timeline = createTimeline(devServer);
  const {maya, tom, priya} = await getSeededUsers(devServer.context);
  await setSenderRule(devServer.context, maya.mailboxId, {
    action: 'block',
    address: COLD_PITCH.from.address,
  });
  await setSenderRule(devServer.context, maya.mailboxId, {
    action: 'allow',
    address: CONTACTS.oakline.address,
  });

  const deliveries = [
    [
      getDayTime(-24, '10:02'),
      INSURANCE_CONFIRMATION,
      {...READ, targetFolder: 'archive'},
    ],
    [getDayTime(-9, '03:14'), CHISEL_ORDER, READ],
    [
      getDayTime(-6, '12:00'),
      TRADE_SHOW_OFFER,
      {...READ, targetFolder: 'trash'},
    ],
    [getDayTime(-5, '14:26'), TAX_REMINDER, {...READ, isStarred: true}],
    [getDayTime(-3, '05:41'), COLD_PITCH],
    [getDayTime(-2, '07:00'), createNewsletter(devServer), READ],
    [getDayTime(-1, '02:19'), createSpam()],
    [getDayTime(-1, '08:44'), createInfectedMessage(), READ],
    [
      getDayTime(-1, '17:02'),
      {
        ...createPhotoMessage(),
        from: {name: tom.name, address: 'tom@homemail.example'},
      },
      READ,
    ],
    [getMinutesAgo(131), createShippingNotice()],
  ];
  for (const [time, fields, changes = {}] of deliveries) {
    await timeline.organizeThread(
      maya,
      await timeline.receiveAt(time, maya, fields),
      changes,
    );
  }
  await timeline.receiveAt(getMinutesAgo(75), priya, createInquiry());
}
