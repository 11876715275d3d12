import {errorMessages} from '@firmpost/common/messages/index';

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
    const fileChooser = page.waitForEvent('filechooser');
    await app.pressControl('From an mbox file');
    await (
      await fileChooser
    ).setFiles({
      name: 'Inbox.mbox',
      mimeType: 'application/mbox',
      buffer: Buffer.from(MBOX),
    });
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

  async exportDone({app, server, captureStep}) {
    await openSetting({app, server}, 'Delete account');
    await captureStep('exportOffer');
    await app.pressControl('Export your data first');
    await captureStep('export');
    await app.pressControl('Download my data');
    await app.waitForText('Save or share');
  },
};
