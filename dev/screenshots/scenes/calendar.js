import {createIcs} from '../../samples/invitations.js';
import {
  chooseFile,
  findConversation,
  holdRequests,
  openInbox,
  waitForModal,
} from '../sceneActions.js';

/** Scrolls the timeline so that the control `name` is at its top. */
function scrollToControl(app, name) {
  return app.getControl(name).evaluate(element => {
    element.style.scrollMarginTop = '32px';
    element.scrollIntoView({container: 'nearest'});
  });
}

async function openCalendar({app, signInDemoUser}) {
  await app.openApp(await signInDemoUser());
  await app.pressControl('Calendar', 'tab');
  await scrollToControl(app, /^Workshop check-in/);
}

async function chooseOption({app, page}, rowName, optionName) {
  await app.pressControl(rowName);
  await app.pressControl(optionName);
  await page.getByLabel('Dismiss').waitFor({state: 'detached'});
}

export const scenes = {
  async layers(context) {
    const {app, captureStep} = context;
    await openCalendar(context);
    await captureStep('day');
    await app.pressControl('Month', 'tab');
    await captureStep('month');
    await app.pressControl('Week', 'tab');
    await scrollToControl(app, /^Workshop check-in/);
    await captureStep('week');
    await app.pressControl('Calendars');
    await waitForModal(context, 'Share with a teammate');
  },

  async editor(context) {
    const {app, captureStep} = context;
    await openCalendar(context);
    await app.pressControl(/^Quote review/);
    await app.waitForText('2 guests');
    await captureStep('event');
    await app.pressControl('Edit event');
    await chooseOption(context, 'Repeat', 'Every week');
    await chooseOption(context, 'Stop repeating', 'After a number of times');
    await captureStep('recurrence');
    await app.getField('Notes').scrollIntoViewIfNeeded();
  },

  async invitation(context) {
    const {app, captureStep} = context;
    await openInbox(context);
    await findConversation(context, 'Invitation: Garden room visit');
    await app.waitForText('Clashes with');
    await captureStep('card');
    await app.pressControl('Maybe');
    await app.pressControl('Open in calendar');
    await app.waitForText('Going?');
  },

  async scope(context) {
    const {app, captureStep} = context;
    await openCalendar(context);
    await app.pressControl('New event');
    await app.pressControl('End time');
    await context.page.getByTestId('date-time-picker').fill('00:00');
    await app.pressControl('Done');
    await app.pressControl('Save');
    await app.waitForText('Give this event a title');
    await captureStep('invalid');
    await app.pressControl('Back');
    await waitForModal(context, 'Discard');
    await captureStep('discard');
    await app.pressControl('Discard');
    await app.pressControl(/^Workshop check-in/);
    await app.pressControl('Delete event');
    await waitForModal(context, 'All events');
  },

  async error(context) {
    const {app, server, captureStep} = context;
    const failRequests = await holdRequests(context, '**/events?*');
    await app.openApp(await server.createOwner());
    await app.pressControl('Calendar', 'tab');
    await app.getControl('Loading', 'progressbar').waitFor();
    await captureStep('loading');
    await failRequests();
    await app.waitForText('Couldn’t load your events');
  },

  async importFailed(context) {
    const {app, server, captureStep} = context;
    const content = createIcs([
      ['SUMMARY:Opening day', 'DTSTART:20190401T090000Z'],
      ['SUMMARY:Stocktake'],
    ]);
    const importFile = () =>
      chooseFile(context, 'Import a calendar file', 'old.ics', content);
    await app.openApp(await server.createOwner());
    await app.pressControl('Calendar', 'tab');
    await app.pressControl('Calendars');
    await app.pressControl('Import and export');
    await app.waitForText('Import a calendar file');
    await captureStep('transfer');
    await importFile();
    await app.waitForText('Stocktake');
    await captureStep('importDone');
    const failRequests = await holdRequests(context, '**/imports/ics?*');
    await importFile();
    await app.waitForText('Uploading your file');
    await captureStep('importUploading');
    await failRequests();
    await app.waitForText('Something went wrong');
  },

  async offline({app, page, server}) {
    await app.openApp(await server.createOwner());
    await app.pressControl('Calendar', 'tab');
    await app.pressControl('Month', 'tab');
    await app.waitForText('Nothing planned');
    await page.evaluate(() => globalThis.dispatchEvent(new Event('offline')));
    await app.waitForText('read-only');
  },
};
