import {randomUUID} from 'node:crypto';

export const scenes = {
  async welcome({app, captureStep}) {
    await app.openApp();
    await app.waitForText('New here?');
    await captureStep('welcomeEmpty');
    await app.fillField('Email', 'maya@harborpine.example');
    await app.fillField('Password', 'not the password');
    await app.pressControl('Sign in');
    await app.waitForText('don’t match');
  },

  async signInMail({page, server, capturePage}) {
    const {email} = await server.createOwner();
    await server.requestApi(null, 'POST', '/auth/magic', {email});
    const [{html}] = await server.listExternalMessages(email);
    await page.setContent(html);
    await capturePage('mail');
    await page.goto(await page.getByRole('link').first().getAttribute('href'));
  },

  async signUpCode({app, captureStep}) {
    await app.openApp();
    await app.pressControl('Create your business email');
    await app.fillField('Business name', 'Harbor & Pine');
    await captureStep('signUp');
    await app.pressControl('Continue');
    await app.waitForText('Enter an email address.');
    await captureStep('signUpInvalid');
    await app.fillField(
      'Your current email',
      `maya.${randomUUID().slice(0, 4)}@homemail.example`,
    );
    await app.fillField('Password', 'a long enough password');
    await app.pressControl('Continue');
    await app.fillField('Code', '4821');
  },

  async resetPassword({app, server, captureStep}) {
    const {email} = await server.createOwner();
    await app.openApp();
    await app.fillField('Email', email);
    await app.pressControl('Email me a sign-in link');
    await app.waitForText('Check your email');
    await captureStep('signInCode');
    await app.pressControl('Back');
    await app.pressControl('Forgot?');
    await captureStep('forgotPassword');
    await app.pressControl('Send reset link');
    await app.waitForText('Choose a new password');
  },
};
