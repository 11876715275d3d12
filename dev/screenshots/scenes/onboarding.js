export const scenes = {
  async createMailbox({app, server, captureStep}) {
    await app.openApp(await server.createOwner({stage: 'account'}));
    await app.fillField('Domain name', 'lindstudio');
    await app.waitForText('is available');
    await captureStep('freeDomainAvailable');
    await app.fillField('Domain name', 'harborpine');
    await app.pressControl('harborpinehq.firmpost.example', 'radio');
    await captureStep('freeDomainTaken');
    await app.pressControl('Use my own', 'tab');
    await app.fillField('Your domain', 'lindstudio.example');
    await captureStep('ownDomain');
    await app.pressControl('Connect domain');
    await app.waitForText('4 records to add');
    await captureStep('records');
    await app.pressControl('Finish later');
    await app.fillField('Your name', 'Maya Lind');
  },

  async addRecoveryEmail({app, server, captureStep}) {
    const teammate = await server.requestApi(
      await server.createOwner(),
      'POST',
      '/mailboxes',
      {localPart: 'tom', displayName: 'Tom Okafor'},
    );
    const session = await server.requestApi(null, 'POST', '/auth/login', {
      email: teammate.address,
      password: teammate.temporaryPassword,
    });
    await app.openApp({session});
    await app.fillField('New password', 'a long enough password');
    await captureStep('replacePassword');
    await app.pressControl('Continue');
    await app.waitForText('Add a recovery address');
  },

  async restoreAccount({app, server}) {
    const owner = await server.createOwner();
    await server.requestApi(owner, 'POST', '/me/deletion', owner);
    await app.openApp({
      session: await server.requestApi(null, 'POST', '/auth/login', owner),
    });
    await app.waitForText('will be deleted');
  },

  async loadError({app, page, signInDemoUser}) {
    await page.route('**/me', route => route.abort());
    await app.openApp(await signInDemoUser());
    await app.waitForText('Couldn’t open your account');
  },
};
