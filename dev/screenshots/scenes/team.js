async function openTeam(app, user) {
  await app.openApp(user);
  await app.pressControl('Business', 'tab');
  await app.pressControl('Team');
  await app.waitForText('(you)');
}

export const scenes = {
  async remove({app, signInDemoUser, captureStep}) {
    await openTeam(app, await signInDemoUser());
    await captureStep('list');
    await app.pressControl('Tom Okafor');
    await captureStep('teammate');
    await app.pressControl('Remove from team');
    await app.pressControl('Delete their mail', 'radio');
  },

  async resetPassword({app, server, captureStep}) {
    const name = 'Alexandria Montgomery-Featherstonehaugh';
    await openTeam(app, await server.createOwner());
    await captureStep('empty');
    await app.pressControl('Add teammate');
    await app.fillField('Name', name);
    await captureStep('add');
    await app.pressControl('Create mailbox');
    await app.waitForText('Temporary password');
    await captureStep('added');
    await app.pressControl('Done');
    await app.pressControl(name);
    await app.pressControl('Reset password');
    await app.pressControl('Reset');
    await app.waitForText('shown only once');
  },

  async unverifiedDomain({app, server}) {
    await openTeam(app, await server.createOwner({publishedKinds: []}));
  },
};
