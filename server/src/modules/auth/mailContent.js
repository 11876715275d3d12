import {CODE_LIFETIME_MS} from '@firmpost/common/limits/accounts';
import {MINUTE_MS} from '@firmpost/common/units';

const EXPIRY_TEXT = `It works once, for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`;
const FOOTNOTE =
  'If you didn’t ask for this, you can ignore it. Never share a code with anyone.';
const SECURITY_CHANGE_FOOTNOTE =
  'If this wasn’t you, change your password in the app now and tell your admin.';

/** Keyed by the code's purpose, which is also the path of its link. */
export const LINK_TEXTS = {
  'sign-in': {heading: 'Sign in to Firmpost', buttonLabel: 'Sign in'},
  'reset-password': {
    heading: 'Reset your Firmpost password',
    buttonLabel: 'Choose a new password',
  },
};

// Anyone can cause a sign-up mail to any address, so it repeats nothing that they typed.
export function createSignupCodeContent(code) {
  return {
    subject: `${code} is your Firmpost code`,
    heading: 'Confirm your email',
    paragraphs: [
      `Type this code into the app to finish creating your account. ${EXPIRY_TEXT}`,
    ],
    code,
    footnote: FOOTNOTE,
  };
}

export const EXISTING_ACCOUNT_CONTENT = {
  subject: 'You already have a Firmpost account',
  heading: 'You already have an account',
  paragraphs: [
    'This address was just used to sign up for Firmpost, but it already has an account, so there is no code to enter.',
    'Go back in the app and sign in. If you’ve forgotten your password, you can have a sign-in link emailed to you there.',
  ],
  footnote:
    'If this wasn’t you, you can ignore it. Your account hasn’t changed.',
};

export function createSignInCodeContent({publicUrl}, {purpose, email, code}) {
  const {heading, buttonLabel} = LINK_TEXTS[purpose];
  return {
    subject: heading,
    heading,
    paragraphs: [
      `Type this code into the app, or open the link on your phone. ${EXPIRY_TEXT}`,
    ],
    code,
    button: {
      label: buttonLabel,
      url: `${publicUrl}/links/${purpose}?${new URLSearchParams({email, code})}`,
    },
    footnote: FOOTNOTE,
  };
}

export const ADMIN_RESET_CONTENT = {
  subject: 'Your admin reset your Firmpost password',
  paragraphs: [
    'An admin of your business reset your password and signed you out everywhere.',
    `Open the link on your phone to choose a new one. ${EXPIRY_TEXT}`,
  ],
  footnote:
    'If the link has expired, tap “Forgot?” in the app to get a new one.',
};

export function createRecoveryCodeContent(code) {
  return {
    ...createSignupCodeContent(code),
    heading: 'Confirm your recovery address',
    paragraphs: [`Type this code into the app. ${EXPIRY_TEXT}`],
  };
}

export function createRecoveryChangedContent(newEmail) {
  return {
    heading: 'Your Firmpost recovery address was changed',
    paragraphs: [`Sign-in links and password resets now go to ${newEmail}.`],
    footnote: SECURITY_CHANGE_FOOTNOTE,
  };
}

export const TOTP_ENABLED_CONTENT = {
  heading: 'Two-step sign-in is on',
  paragraphs: [
    'Signing in to Firmpost now also takes a code from your authenticator app, or one of your recovery codes.',
  ],
  footnote: SECURITY_CHANGE_FOOTNOTE,
};

export const TOTP_DISABLED_CONTENT = {
  heading: 'Two-step sign-in was turned off',
  paragraphs: [
    'Signing in to Firmpost no longer takes a code from your authenticator app.',
  ],
  footnote: SECURITY_CHANGE_FOOTNOTE,
};
