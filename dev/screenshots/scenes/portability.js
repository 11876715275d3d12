import {errorMessages} from '@firmpost/common/messages/index';
import {chooseFile, holdRequests} from '../sceneActions.js';

const MBOX = ['Quote', 'Invoice', 'Invoice']
  .map(
    subject =>
      `From -\nFrom: jonas@weberhaus.example\nSubject: ${subject}\n\nHello\n\n`,
  )
  .join('');

/** States that a real import passes too quickly to capture. */
const SAMPLE_IMPORTS = [
  {
    sourceName: 'maya.lind@gmail.com',
    status: 'running',
    progress: 0.42,
    importedCount: 5204,
  },
  {
    sourceName: 'studio@oldhost.example',
    status: 'failed',
    importedCount: 310,
    error: {message: errorMessages.imap_login_failed},
  },
  {
    sourceName: 'All mail Including Spam and Trash.mbox',
    status: 'done',
    importedCount: 1840,
    duplicateCount: 12,
    skippedCount: 1,
  },
].map((fields, id) => ({id, progress: 1, createdAt: new Date(), ...fields}));

async function openSetting({app, server}, rowLabel) {
  await app.openApp(await server.createOwner());
  await app.pressControl('Open settings');
  await app.pressControl(rowLabel);
}

export const scenes = {
  async imapRejected({app, page, server, captureStep}) {
    await openSetting({app, server}, 'Import mail');
    await app.waitForText('Bring your old mail');
    await captureStep('importEmpty');
    await chooseFile({app, page}, 'From an mbox file', 'Inbox.mbox', MBOX);
    await app.waitForText('Finished');
    await captureStep('importDone');
    await app.pressControl('From another account');
    await app.fillField('Your old address', 'maya.lind@gmail.com');
    await app.fillField('Its password', 'an app password');
    await captureStep('imap');
    await app.fillField('IMAP server', 'imap.odl.example');
    await app.pressControl('Start import');
    await app.waitForText('couldn’t find that server');
  },

  async stopImport({app, page, server, captureStep}) {
    await page.route('**/imports/mail', async route =>
      route.fulfill({
        response: await route.fetch(),
        json: {items: SAMPLE_IMPORTS},
      }),
    );
    await openSetting({app, server}, 'Import mail');
    await app.waitForText('42%');
    await captureStep('importRunning');
    await app.pressControl('Stop');
    await app.waitForText('Stop this import?');
  },

  async uploadError(context) {
    const {app, captureStep} = context;
    const failRequests = await holdRequests(context, '**/imports/mbox');
    await openSetting(context, 'Import mail');
    await chooseFile(context, 'From an mbox file', 'All mail.mbox', MBOX);
    await app.waitForText('Keep this screen open');
    await captureStep('uploading');
    await failRequests();
    await app.waitForText('Something went wrong');
  },

  async exportFailed(context) {
    const {app, captureStep} = context;
    const failRequests = await holdRequests(context, '**/me/export');
    await openSetting(context, 'Export my data');
    await app.pressControl('Download my data');
    await app.waitForText('Keep this screen open');
    await captureStep('downloading');
    await failRequests();
    await app.waitForText('Something went wrong');
  },

  async exportDone({app, server, captureStep}) {
    await openSetting({app, server}, 'Delete account');
    await captureStep('exportOffer');
    await app.pressControl('Export your data first');
    await captureStep('export');
    await app.pressControl('Download my data');
    await app.waitForText('Save or share');
  },
};
