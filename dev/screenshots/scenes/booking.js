import {
  bookMeeting,
  enableBookingPage,
  listFreeSlots,
} from '../../samples/booking.js';
import {
  findConversation,
  holdRequests,
  openBusinessTab,
  openInbox,
  waitForModal,
} from '../sceneActions.js';

export const scenes = {
  async upcoming(context) {
    const {app, captureStep} = context;
    await openBusinessTab(context, await context.signInDemoUser());
    await app.waitForText(/\d upcoming/);
    await captureStep('tile');
    await app.pressControl('Booking page');
    await app.waitForText('Next free time');
    await captureStep('settings');
    await app.getField('Link name').scrollIntoViewIfNeeded();
    await captureStep('daysOff');
    await app.pressControl('Time zone');
    await app.getControl('London', 'radio').waitFor();
    await waitForModal(context);
    await captureStep('timeZone');
    await app.pressControl('Dismiss');
    await app.pressControl('Upcoming bookings');
    await app.getControl('Sam Achebe').waitFor();
  },

  async error(context) {
    const {app, server, captureStep} = context;
    const failRequests = await holdRequests(context, '**/booking-page?*');
    await openBusinessTab(context, await server.createOwner());
    await app.pressControl('Booking page');
    await captureStep('loading');
    await failRequests();
    await app.waitForText('Couldn’t load your booking page');
  },

  async invalidHours(context) {
    const {app, page, server, captureStep} = context;
    await openBusinessTab(context, await server.createOwner());
    await app.pressControl('Booking page');
    await app.pressControl('Monday, end 1');
    await page.getByTestId('date-time-picker').fill('07:00');
    await waitForModal(context);
    await captureStep('timePicker');
    await app.pressControl('Done');
    await app.pressControl('Save');
    await page.getByRole('alert').first().waitFor();
  },

  async outOfOffice(context) {
    const {app} = context;
    await openBusinessTab(context, await context.signInDemoUser());
    await app.pressControl('Away');
    await app.getField('Automatic reply').waitFor();
  },

  async proposal(context) {
    const {app, page, captureStep} = context;
    await openInbox(context);
    await findConversation(context, 'Kitchen refit');
    await app.pressControl('View contact: Jonas Weber');
    await app.waitForText('Conversations');
    await captureStep('contact');
    await app.pressControl('Propose times');
    await page.getByRole('checkbox').first().click();
    await waitForModal(context);
    await captureStep('proposeTimes');
    await app.pressControl('Add 1 time');
    await app.waitForText('New message');
  },

  async conversation(context) {
    await openInbox(context);
    await findConversation(context, 'Showroom visit');
    await context.app.waitForText('booked a meeting');
  },

  async guest({app, page, server, capturePage}) {
    await page.goto(`${server.apiUrl}/book/maya`);
    await page.locator('#days button').last().click();
    await page.locator('#times button').first().click();
    await capturePage('times');
    await app.pressControl(/^Continue/);
    await app.fillField('Name', 'Noor Haddad');
    await app.fillField('Email', 'noor@haddadbooks.example');
    await capturePage('details');
    await app.pressControl('Confirm booking');
    await app.waitForText('You’re booked');
    await capturePage('confirmed');
    await app.pressControl('Reschedule', 'link');
    await app.waitForText('Pick a time');
    await capturePage('reschedule');
    await page.goBack();
    await app.pressControl('Cancel meeting', 'link');
    await app.waitForText('Keep it');
    await capturePage('cancel');
    await app.pressControl('Cancel meeting');
    await app.waitForText('is canceled');
    await capturePage('canceled');
    await app.pressControl('Book another time', 'link');
    await app.waitForText('Pick a time');
  },

  async unavailable({page, server, capturePage}) {
    const owner = await server.createOwner();
    const bookingPage = await enableBookingPage(server, owner);
    const {start} = (await listFreeSlots(server, bookingPage))[20];
    await bookMeeting(server, bookingPage, {start});
    await page.goto(`${bookingPage.url}?start=${start}`);
    await capturePage('taken');
    for (const [name, settings] of [
      ['noTimes', {windows: []}],
      ['off', {enabled: false}],
    ]) {
      await page.goto((await enableBookingPage(server, owner, settings)).url);
      await capturePage(name);
    }
    await page.goto(`${server.apiUrl}/book/unknown`);
    await capturePage('unknown');
  },
};
