import {getRow, openInbox, waitForModal} from '../sceneActions.js';

async function openOffline(context) {
  await openInbox(context);
  await context.page.evaluate(() =>
    globalThis.dispatchEvent(new Event('offline')),
  );
}

export const scenes = {
  async signOut(context) {
    const {app, captureStep} = context;
    await openOffline(context);
    await app.pressControl('Compose');
    await app.fillField('To', 'Elena Rossi <elena@rossi.example>');
    await app.fillField('Subject', 'Proposal for the garden room');
    await app.pressControl('Message', 'group');
    await context.page.keyboard.type('Shall we go through it together?');
    await captureStep('compose');
    await app.pressControl('Send');
    await app.waitForText('Sends when you’re back online');
    await captureStep('outbox');
    await app.pressControl(/^Not sent yet/);
    await waitForModal(context);
    await captureStep('outboxOptions');
    await app.pressControl('Dismiss');
    await app.pressControl('Open settings');
    await app.pressControl('Sign out');
    await waitForModal(context, 'Cancel');
  },

  async search(context) {
    await openOffline(context);
    await context.app.pressControl('Search mail');
    await context.app.fillField('Search', 'oak');
    await getRow(context, '').waitFor();
  },
};
