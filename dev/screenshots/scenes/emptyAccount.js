import {enableBookingPage} from '../../samples/booking.js';
import {
  openBusinessTab,
  openConversation,
  openFolder,
  waitForModal,
} from '../sceneActions.js';

const EMPTY_TITLES = {
  Sent: 'Nothing sent yet',
  Drafts: 'No drafts',
  Scheduled: 'Nothing scheduled',
  Archive: 'Nothing archived',
  Spam: 'No spam',
  Trash: 'Trash is empty',
};

export const scenes = {
  async proposeTimes(context) {
    const {app, server, captureStep} = context;
    await app.openApp(await server.createOwner());
    await app.pressControl('Starred');
    await app.waitForText('Nothing starred');
    await captureStep('starred');
    for (const [folderName, title] of Object.entries(EMPTY_TITLES)) {
      await openFolder(context, folderName);
      await app.waitForText(title);
      await captureStep(folderName.toLowerCase());
    }
    await app.pressControl('Compose');
    await app.pressControl('Propose times');
    await waitForModal(context, 'Set up booking');
  },

  async calendars(context) {
    const {app, server, captureStep} = context;
    await openBusinessTab(context, await server.createOwner());
    await app.waitForText('Design your first one');
    await captureStep('business');
    await app.pressControl('Booking page');
    await app.waitForText('Turn on to get a link');
    await captureStep('bookingPage');
    await app.pressControl('Back');
    await app.pressControl('Away');
    await app.getField('Automatic reply').waitFor();
    await captureStep('outOfOffice');
    await app.pressControl('Back');
    await app.pressControl('Calendar', 'tab');
    await captureStep('day');
    await app.pressControl('Month', 'tab');
    await app.waitForText('Nothing planned');
    await captureStep('month');
    await app.pressControl('Calendars');
    await app.waitForText('Once you have teammates');
    await waitForModal(context);
  },

  async bookings(context) {
    const {app, server} = context;
    const owner = await server.createOwner();
    await enableBookingPage(server, owner);
    await openBusinessTab(context, owner);
    await app.pressControl('Booking page');
    await app.pressControl('Upcoming bookings');
    await app.waitForText('Nothing booked yet');
  },

  async contact({app, page, server}) {
    const owner = await server.createOwner();
    await server.sendInboundMessage({
      to: owner.address,
      from: {name: 'Dr. Noor Haddad', address: 'noor@haddadbooks.example'},
      subject: 'Opening offer',
      text: 'Ten percent off this week.',
      spamScore: 6,
    });
    await app.openApp(owner);
    await openFolder({app}, 'Spam');
    await openConversation({page}, 'Opening offer');
    await app.pressControl(/^View contact/);
    await app.waitForText('Nothing here yet');
  },

  async inactiveDomain({app, server}) {
    await app.openApp(await server.createOwner({publishedKinds: []}));
    await app.pressControl('Compose');
    await app.waitForText('Finish domain setup');
  },
};
