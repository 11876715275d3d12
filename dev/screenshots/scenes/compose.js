import {chooseFile, openInbox, waitForModal} from '../sceneActions.js';

function attachFile(context, name) {
  return chooseFile(context, 'Attach a file', name, Buffer.alloc(1_300_000));
}

async function writeProposal({app, page}) {
  await app.pressControl('Compose');
  await app.fillField('To', 'Elena Rossi <elena@rossi.example>');
  await app.fillField('Subject', 'Proposal for the garden room');
  await app.pressControl('Message', 'group');
  await page.keyboard.type(
    'Hi Elena,\nThe proposal is attached. Shall we go through it together?',
  );
}

async function openEmptyMailbox({app, server}) {
  await app.openApp(
    await server.createOwner({displayName: 'Maya Lind', localPart: 'maya'}),
  );
}

export const scenes = {
  async recipients(context) {
    const {app, captureStep} = context;
    await openInbox(context);
    await app.pressControl('Compose');
    await captureStep('empty');
    await app.fillField('To', 'o');
    await app.getControl('Tom Okafor').waitFor();
  },

  async saveTemplate(context) {
    const {app, captureStep} = context;
    await openInbox(context);
    await app.pressControl('Compose');
    for (const [stepName, controlName] of [
      ['from', /^From /],
      ['signatures', 'Choose a signature'],
    ]) {
      await app.pressControl(controlName);
      await waitForModal(context);
      await captureStep(stepName);
      await app.pressControl('Dismiss');
    }
    await app.pressControl('More');
    await app.pressControl('Save as a template');
    await waitForModal(context, 'Save template');
  },

  async invalid(context) {
    const {app} = context;
    await openEmptyMailbox(context);
    await app.pressControl('Compose');
    await app.pressControl('Cc Bcc');
    await app.fillField(
      'To',
      'Ann Lee <ann@lee.example>; bob@ray.example, carla@,',
    );
    await app.pressControl('Send');
    await app.waitForText('isn’t valid');
  },

  async send(context) {
    const {app, captureStep} = context;
    await openEmptyMailbox(context);
    await writeProposal(context);
    await app.pressControl('Send later');
    await waitForModal(context);
    await captureStep('sendLater');
    await app.pressControl('Dismiss');
    await app.pressControl('Send');
    await waitForModal(context, 'Undo');
  },

  async attachments(context) {
    const {app, page, captureStep} = context;
    await openEmptyMailbox(context);
    await writeProposal(context);
    await attachFile(context, 'Proposal.pdf');
    await app.waitForText('1.2 MB');
    await page.route(/\/attachments$/, route => route.fulfill({status: 500}));
    await attachFile(context, 'Drawings.pdf');
    await app.getControl('Upload Drawings.pdf again').waitFor();
    await page.route(/\/attachments$/, () => {});
    await attachFile(context, 'Terms.pdf');
    await app.getControl('Uploading Terms.pdf', 'progressbar').waitFor();
    await captureStep('uploading');
    await app.pressControl('Formatting');
    await app.pressControl('Bold');
    await captureStep('formatting');
    await app.pressControl('Link');
    await waitForModal(context);
  },
};
