import {
  openBusinessTab,
  openConversation,
  openFolder,
  getRow,
  waitForModal,
} from '../sceneActions.js';
import {
  LONG_CONTACT,
  LONG_OWNER_NAME,
  LONG_SUBJECT,
  LONG_TEAMMATE_NAME,
  addLongBusinessRecords,
  addLongEvents,
  addLongMail,
  addLongTeammate,
  createLongOwner,
  getLongOwnerOptions,
} from '../longNameCompany.js';

/** Opens the row `rowName`, captures it once `text` shows, and goes back. */
async function captureRow({app, captureStep}, stepName, rowName, text) {
  await app.pressControl(rowName);
  await app.waitForText(text);
  await captureStep(stepName);
  await app.pressControl('Back');
}

export const scenes = {
  async notifications(context) {
    const {app, server, captureStep} = context;
    const owner = await createLongOwner(server);
    await addLongMail(server, owner);
    await app.openApp(owner);
    await getRow(context, 'Party wall').waitFor();
    await captureStep('inbox');
    await openConversation(context, 'Invitation');
    await app.waitForText('Nothing else is planned');
    await captureStep('invitation');
    await app.pressControl('Back');
    await openFolder(context, 'Sent');
    await openConversation(context, 'Quote');
    await captureStep('sent');
    await app.pressControl('Back');
    await app.pressControl('Notifications', 'tab');
    await app.waitForText('opened your email');
  },

  async contact(context) {
    const {app, server, captureStep} = context;
    const owner = await createLongOwner(server);
    await addLongMail(server, owner);
    await app.openApp(owner);
    await openConversation(context, 'Party wall');
    await captureStep('conversation');
    await app.pressControl(/show addresses$/);
    await app.getText('was blocked').scrollIntoViewIfNeeded();
    await captureStep('attachments');
    await app.pressControl('Reply all');
    await app.getControl(LONG_CONTACT.address).waitFor();
    await captureStep('reply');
    await app.pressControl(LONG_CONTACT.address);
    await waitForModal(context);
    await captureStep('recipient');
    await app.pressControl('Dismiss');
    await app.pressControl('Close');
    await app.pressControl(/^View contact/);
    await app.waitForText('Conversations');
  },

  async eventEditor(context) {
    const {app, page, server, captureStep} = context;
    const owner = await createLongOwner(server);
    await addLongEvents(server, owner, await addLongTeammate(server, owner));
    await app.openApp(owner);
    await app.pressControl('Calendar', 'tab');
    await app.getControl(/^Party wall/).waitFor();
    await captureStep('day');
    await app.pressControl('Month', 'tab');
    await captureStep('month');
    await app.pressControl('Calendars');
    await waitForModal(context, /^Stop sharing/);
    await captureStep('layers');
    await app.pressControl('Dismiss');
    await page.getByRole('button', {name: LONG_SUBJECT}).first().click();
    await app.waitForText('1 guest');
    await captureStep('event');
    await app.pressControl('Edit event');
    await app.getField('Location').scrollIntoViewIfNeeded();
  },

  async bookings(context) {
    const {app, server, captureStep} = context;
    const owner = await createLongOwner(server);
    await addLongBusinessRecords(server, owner);
    await openBusinessTab(context, owner);
    await app.waitForText('1 upcoming');
    await captureStep('business');
    await captureRow(context, 'signatures', 'Signatures', 'Default');
    await captureRow(context, 'website', 'Website', 'Tagline');
    await app.pressControl('Templates');
    await app.pressControl('Mine', 'tab');
    await captureStep('templates');
    await app.pressControl('Back');
    await app.pressControl('Aliases');
    await app.waitForText('Delivers to');
    await captureStep('aliases');
    await app.pressControl('New alias');
    await waitForModal(context);
    await captureStep('newAlias');
    await app.pressControl('Dismiss');
    await app.pressControl('Back');
    await app.pressControl('Booking page');
    await app.waitForText('Next free time');
    await captureStep('bookingPage');
    await app.pressControl('Upcoming bookings');
    await app.getControl(LONG_CONTACT.name).waitFor();
  },

  async removeTeammate(context) {
    const {app, server, captureStep} = context;
    const owner = await createLongOwner(server);
    await addLongTeammate(server, owner);
    await addLongBusinessRecords(server, owner);
    await openBusinessTab(context, owner);
    await captureRow(context, 'domains', 'Domain', 'Your addresses use');
    await app.pressControl('Settings');
    await captureStep('settings');
    await captureRow(context, 'profile', 'Profile', 'People see it');
    await captureRow(context, 'deleteAccount', 'Delete account', 'deletes all');
    await app.pressControl(/^Spam/);
    await captureRow(context, 'blocked', 'Blocked senders', 'wilhelmina');
    await app.pressControl('Back');
    await app.pressControl('Back');
    await app.pressControl('Team');
    await app.getControl(LONG_TEAMMATE_NAME).waitFor();
    await captureStep('team');
    await app.pressControl(LONG_TEAMMATE_NAME);
    await captureStep('teammate');
    await app.pressControl('Remove from team');
    await app.waitForText('signed out at once');
  },

  async createMailbox({app, server, captureStep}) {
    await app.openApp(
      await server.createOwner({
        ...getLongOwnerOptions(),
        stage: 'domain',
        publishedKinds: [],
      }),
    );
    await app.getControl('Copy MX value').waitFor();
    await captureStep('records');
    await app.pressControl('Finish later');
    await app.fillField('Your name', LONG_OWNER_NAME);
  },

  async guest({app, page, server, capturePage}) {
    const owner = await createLongOwner(server);
    await page.goto((await addLongBusinessRecords(server, owner)).url);
    await page.locator('#times button').first().click();
    await capturePage('times');
    await app.pressControl(/^Continue/);
    await app.fillField('Name', LONG_CONTACT.name);
    await app.fillField('Email', LONG_CONTACT.address);
    await app.pressControl('Confirm booking');
    await app.waitForText('You’re booked');
    await capturePage('confirmed');
  },
};
