import {waitForModal} from '../sceneActions.js';

export const scenes = {
  async blocked(context) {
    const {app, server, captureStep} = context;
    await app.openApp(await server.createOwner());
    await app.pressControl('Open settings');
    await app.pressControl(/^Spam/);
    await app.waitForText('Right for most businesses');
    await captureStep('settings');
    await app.pressControl('Blocked senders');
    await app.waitForText('Nobody is blocked');
    await captureStep('empty');
    await app.pressControl('Block a sender');
    await app.fillField('Email address', 'offers@');
    await app.pressControl('Block');
    await waitForModal(context);
    await captureStep('invalid');
    await app.fillField('Email address', 'offers@rankrocket.example');
    await app.pressControl('Block');
    await app.getControl('Dismiss').waitFor({state: 'hidden'});
  },
};
