export const scenes = {
  async receipts({app, page, signInDemoUser, captureStep}) {
    await app.openApp(await signInDemoUser());
    await app.pressControl('Notifications', 'tab');
    await app.getControl('Follow up').waitFor();
    await captureStep('feed');
    await app.pressControl(/opened your email/);
    await page
      .frameLocator('iframe')
      .last()
      .locator('message-frame[style]')
      .waitFor();
  },

  async empty({app, server}) {
    await app.openApp(await server.createOwner());
    await app.pressControl('Notifications', 'tab');
    await app.waitForText('Nothing yet');
  },
};
