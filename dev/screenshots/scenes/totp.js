export const scenes = {
  async disable({app, page, server, captureStep}) {
    const owner = await server.createOwner();
    await app.openApp(owner);
    await app.pressControl('Open settings');
    await app.pressControl('Two-step sign-in');
    await captureStep('off');
    await app.pressControl('Set it up');
    await app.fillField('Your password', owner.password);
    const setupResponse = page.waitForResponse('**/me/totp');
    await app.pressControl('Continue');
    const {secret} = await (await setupResponse).json();
    await app.waitForText('Setup key');
    await captureStep('authenticator');
    const {code} = await server.postConsole('/api/totp/code', {secret});
    await app.fillField('Code', code);
    await app.pressControl('Turn on');
    await app.waitForText('Each works once');
    await captureStep('recoveryCodes');
    await app.pressControl('I’ve saved them');
    await captureStep('on');
    await app.pressControl('Get new recovery codes');
    await app.fillField('Your password', owner.password);
    await captureStep('replacePassword');
    await app.pressControl('Get new codes');
    await app.waitForText('Each works once');
    await captureStep('replacedCodes');
    await app.pressControl('I’ve saved them');
    await app.pressControl('Turn off');
  },

  async signIn({app, server, captureStep}) {
    const user = await server.postConsole(
      '/api/totp/enable',
      await server.createOwner(),
    );
    await app.openApp();
    await app.fillField('Email', user.email);
    await app.fillField('Password', user.password);
    await app.pressControl('Sign in');
    await app.fillField('Code', '482113');
    await app.pressControl('Sign in');
    await app.waitForText('That code is wrong');
    await captureStep('wrongCode');
    await app.pressControl('Use a recovery code');
    await app.fillField('Recovery code', user.recoveryCodes[0]);
  },
};
