import {openInbox, waitForModal} from '../sceneActions.js';

async function openBusinessRow({app}, user, name) {
  await app.openApp(user);
  await app.pressControl('Business', 'tab');
  await app.pressControl(name);
}

export const scenes = {
  async templates(context) {
    const {app, page, captureStep} = context;
    await openBusinessRow(context, await context.signInDemoUser(), 'Templates');
    await app.getControl(/invoice/i).waitFor();
    await captureStep('templatesList');
    await app.pressControl(/invoice/i);
    await page.frameLocator('iframe').locator('message-frame[style]').waitFor();
    await captureStep('templatesPreloaded');
    await app.pressControl('Make a copy');
    await app.getField('Template name').waitFor();
  },

  async signatures(context) {
    const {app, captureStep} = context;
    await openBusinessRow(
      context,
      await context.signInDemoUser(),
      'Signatures',
    );
    await app.waitForText('Default');
    await captureStep('signaturesList');
    await app.pressControl(/^Edit the Classic/);
    for (const layout of ['Classic', 'Centered', 'Banner', 'Minimal']) {
      await app.pressControl(layout, 'radio');
      await captureStep(`signature${layout}`);
    }
    await app.getText('Use by default').scrollIntoViewIfNeeded();
  },

  async aliases(context) {
    const {app, captureStep} = context;
    await openBusinessRow(context, await context.signInDemoUser(), 'Aliases');
    await app.waitForText('Delivers to');
    await captureStep('aliasesList');
    await app.pressControl('New alias');
    await app.fillField('Address', 'tom');
    await app.pressControl('Create alias');
    await waitForModal(context);
  },

  async empty(context) {
    const {app, server, captureStep} = context;
    await openBusinessRow(context, await server.createOwner(), 'Aliases');
    await app.waitForText('One inbox');
    await captureStep('aliasesEmpty');
    await app.pressControl('Back');
    await app.pressControl('Signatures');
    await captureStep('signaturesEmpty');
    await app.pressControl('Back');
    await app.pressControl('Templates');
    await app.pressControl('Mine', 'tab');
  },

  async placeholders(context) {
    const {app, captureStep} = context;
    await openInbox(context);
    await app.pressControl('Compose');
    await app.fillField('To', 'Elena Rossi <elena@rossi.example>');
    await app.pressControl('Read receipt', 'switch');
    await app.pressControl('Remind me');
    await waitForModal(context);
    await captureStep('reminder');
    await app.pressControl('In 3 days');
    await app.pressControl('Insert a template');
    await waitForModal(context);
    await captureStep('insertTemplate');
    await app.pressControl(/invoice/i);
    await app.getControl('Dismiss').waitFor({state: 'hidden'});
    await captureStep('compose');
    await app.pressControl('Send');
    await waitForModal(context, 'Keep editing');
  },
};
