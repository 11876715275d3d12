/** Returns the key in SCREENS_BY_STAGE for a session. It depends on server state, so onboarding resumes on any device. */
export function getStage({userId, profile, isRecoveryPromptSkipped}) {
  if (!userId) {
    return 'signedOut';
  }
  if (!profile) {
    return 'loading';
  }
  const {user, domain, mailbox, deletion} = profile;
  if (deletion) {
    return 'pendingDeletion';
  }
  if (user.isPasswordTemporary) {
    return 'replacePassword';
  }
  if (!domain) {
    return 'chooseDomain';
  }
  if (!mailbox) {
    return domain.status === 'active' ? 'createMailbox' : 'verifyDomain';
  }
  if (!user.recoveryEmail && !isRecoveryPromptSkipped) {
    return 'addRecoveryEmail';
  }
  return user.role;
}
