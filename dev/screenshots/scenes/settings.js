const ROWS_BY_STEP = {
  profile: 'Profile',
  recoveryEmail: 'Recovery address',
  changePassword: 'Change password',
  featureRequest: 'Request a feature',
  deleteAccount: 'Delete account',
};

export const scenes = {
  async appearance({app, signInDemoUser, captureStep}) {
    await app.openApp(await signInDemoUser());
    await app.pressControl('Open settings');
    await captureStep('list');
    for (const [stepName, rowLabel] of Object.entries(ROWS_BY_STEP)) {
      await app.pressControl(rowLabel);
      await captureStep(stepName);
      await app.pressControl('Back');
    }
    await app.pressControl('Appearance');
    await app.getControl('Dark').waitFor();
  },

  async devices({app, server, captureStep}) {
    const owner = await server.createOwner();
    await server.requestApi(null, 'POST', '/auth/login', {
      ...owner,
      deviceName: 'Pixel 9',
    });
    await app.openApp(owner);
    await app.pressControl('Open settings');
    await app.pressControl('Signed-in devices');
    await app.waitForText('Pixel 9');
    await captureStep('otherDevices');
    await app.pressControl('Sign out Pixel 9');
    await app.pressControl('Sign out');
    await app.waitForText('No other devices');
  },
};
