import {randomUUID} from 'node:crypto';
import {bookMeeting, enableBookingPage} from '../../samples/booking.js';

const createAddress = () => `noor.${randomUUID().slice(0, 4)}@homemail.example`;

/** Shows the newest mail to `recipient`, once the jobs that are due have run. */
async function showMail({page, server}, recipient) {
  await server.advanceClock(1);
  const [{html}] = await server.listExternalMessages(recipient);
  await page.setContent(html);
}

function requestSignUp({server}, email) {
  return server.requestApi(null, 'POST', '/auth/signup', {
    businessName: 'Haddad Books',
    email,
    password: 'a long enough password',
  });
}

export const scenes = {
  async signUpCode(context) {
    const email = createAddress();
    await requestSignUp(context, email);
    await showMail(context, email);
  },

  async existingAccount(context) {
    const {email} = await context.server.createOwner();
    await requestSignUp(context, email);
    await showMail(context, email);
  },

  async passwordReset(context) {
    const {server} = context;
    const {email} = await server.createOwner();
    await server.requestApi(null, 'POST', '/auth/password-reset', {email});
    await showMail(context, email);
  },

  async teammateReset(context) {
    const {server} = context;
    const owner = await server.createOwner();
    const {mailboxId, email} = await server.createTeammate(owner);
    await server.requestApi(
      owner,
      'POST',
      `/mailboxes/${mailboxId}/reset-password`,
    );
    await showMail(context, email);
  },

  async recoveryEmailChanged(context) {
    const {server, captureStep} = context;
    const owner = await server.createOwner();
    const email = createAddress();
    await server.requestApi(owner, 'POST', '/me/recovery-email', {
      email,
      password: owner.password,
    });
    await showMail(context, email);
    await captureStep('recoveryEmailCode');
    await server.requestApi(owner, 'POST', '/me/recovery-email/verify', {
      code: await server.getMailedCode(email),
    });
    await showMail(context, owner.email);
  },

  async totpEnabled(context) {
    const owner = await context.server.createOwner();
    await context.server.postConsole('/api/totp/enable', owner);
    await showMail(context, owner.email);
  },

  async domainReady(context) {
    const {server} = context;
    const owner = await server.createOwner({publishedKinds: []});
    const {id} = owner.domain;
    await server.requestApi(owner, 'POST', `/domains/${id}/verify`);
    await server.postConsole(`/api/domains/${id}/publish`);
    await server.requestApi(owner, 'POST', `/domains/${id}/verify`);
    await showMail(context, owner.email);
  },

  async deletion(context) {
    const owner = await context.server.createOwner();
    await context.server.requestApi(owner, 'POST', '/me/deletion', owner);
    await showMail(context, owner.email);
  },

  async bookingCanceled(context) {
    const {server, captureStep} = context;
    const owner = await server.createOwner();
    const guestEmail = createAddress();
    await bookMeeting(server, await enableBookingPage(server, owner), {
      guestEmail,
    });
    await showMail(context, guestEmail);
    await captureStep('bookingConfirmed');
    const {items} = await server.requestApi(owner, 'GET', '/bookings');
    await server.requestApi(owner, 'DELETE', `/events/${items[0].eventId}`);
    await showMail(context, guestEmail);
  },
};
