import {openBusinessTab} from '../sceneActions.js';

export const scenes = {
  async domainRecordsEnd({app, signInDemoUser, captureStep}) {
    await app.openApp(await signInDemoUser());
    await app.pressControl('Business', 'tab');
    await app.waitForText('Verifying');
    await captureStep('admin');
    await app.pressControl('Domain');
    await captureStep('domains');
    await app.pressControl('harborpine.example');
    await captureStep('domainRecords');
    await app.getControl('Copy CNAME value').scrollIntoViewIfNeeded();
  },

  async connectDomain(context) {
    const {app, server, captureStep} = context;
    await openBusinessTab(
      context,
      await server.createOwner({publishedKinds: []}),
    );
    await app.pressControl('Domain');
    await app.pressControl('Get a free domain');
    await captureStep('freeDomain');
    await app.pressControl('Back');
    await app.pressControl('Connect your own domain');
    await app.fillField('Your domain', 'not a domain');
    await app.pressControl('Connect domain');
    await context.page.getByRole('alert').first().waitFor();
  },

  async renameDomain(context) {
    const {app, server} = context;
    const owner = await server.createOwner({publishedKinds: []});
    await openBusinessTab(context, owner);
    await app.pressControl('Domain');
    await app.pressControl(owner.domain.name);
    await app.pressControl('Correct the domain');
    await app.getField('Your domain').waitFor();
  },

  async member({app, signInDemoUser}) {
    await app.openApp(await signInDemoUser('member'));
    await app.pressControl('Business', 'tab');
  },

  async moveMailboxes({app, server, captureStep}) {
    const owner = await server.createOwner();
    const name = owner.domain.name.replace('.firmpost', '');
    const domain = await server.requestApi(owner, 'POST', '/domains', {name});
    await server.postConsole(`/api/domains/${domain.id}/publish`);
    await server.requestApi(owner, 'POST', `/domains/${domain.id}/verify`);
    await app.openApp(owner);
    await app.pressControl('Business', 'tab');
    await app.pressControl('Domain');
    await app.pressControl(name);
    await captureStep('domainActive');
    await app.pressControl('Move addresses here');
    await app.waitForText('Everyone will send from');
  },
};
