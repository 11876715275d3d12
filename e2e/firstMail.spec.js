import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import nodemailer from 'nodemailer';
import {expect, test} from './fixtures.js';

const RECOVERY_EMAIL = 'maya@homemail.example';
const BUSINESS_ADDRESS = 'maya@lindstudio.firmpost.example';
const CUSTOMER_ADDRESS = 'jonas@weberhaus.example';
const REPLY_TEXT = 'Thursday works for us.';

test('a new user signs up, receives mail over SMTP, and sends a reply after undoing it once', async ({
  app,
  server,
}) => {
  await test.step('sign up', async () => {
    await app.openApp();
    await app.pressControl('Create your business email');
    await app.fillField('Business name', 'Lind Studio');
    await app.fillField('Your current email', RECOVERY_EMAIL);
    await app.fillField('Password', 'a long enough password');
    await app.pressControl('Continue');
    await app.waitForText('Check your email');
    await app.fillField('Code', await server.getMailedCode(RECOVERY_EMAIL));
    await app.pressControl('Confirm');
  });

  await test.step('reserve a domain and create a mailbox', async () => {
    await app.fillField('Domain name', 'lindstudio');
    await app.pressControl('Reserve lindstudio');
    await app.fillField('Your name', 'Maya Lind');
    await app.pressControl('Open my inbox');
    await app.getControl('Compose').waitFor();
  });

  await test.step('receive mail', async () => {
    const smtpClient = nodemailer.createTransport({
      host: '127.0.0.1',
      port: server.smtpPort,
      ignoreTLS: true,
    });
    await smtpClient.sendMail({
      from: CUSTOMER_ADDRESS,
      to: BUSINESS_ADDRESS,
      subject: 'Site visit',
      text: 'When can you come?',
    });
    await app.getText('Site visit').click();
  });

  await test.step('reply, undo and send again', async () => {
    await app.pressControl('Reply');
    await app.fillEditor('Message', REPLY_TEXT);
    await app.pressControl('Send');
    await app.pressControl('Undo');
    await app.pressControl('Send');
  });

  await expect(async () => {
    await server.advanceClock(UNDO_WINDOW_MS);
    expect(await server.listExternalMessages(CUSTOMER_ADDRESS)).toMatchObject([
      {
        from: {address: BUSINESS_ADDRESS},
        subject: 'Re: Site visit',
        text: expect.stringContaining(REPLY_TEXT),
      },
    ]);
  }).toPass({timeout: 30_000});
});
