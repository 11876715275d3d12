import {getRow, openFolder, openInbox, waitForModal} from '../sceneActions.js';

const LIST_URL_PATTERN = /\/messages\?/;

export const scenes = {
  inbox: openInbox,

  async folders(context) {
    await openInbox(context);
    for (const name of ['Sent', 'Drafts', 'Scheduled', 'Spam', 'Trash']) {
      await openFolder(context, name);
      await getRow(context, '').waitFor();
      await context.captureStep(name.toLowerCase());
    }
    await context.app.pressControl('Empty Trash');
    await waitForModal(context, 'Cancel');
    await context.captureStep('emptyTrash');
    await context.app.pressControl('Cancel');
    await context.app.pressControl(/choose a folder$/);
    await waitForModal(context);
  },

  async selection(context) {
    await openInbox(context);
    await getRow(context, 'Kitchen refit').click({delay: 700});
    await context.app.waitForText('1 selected');
  },

  async swipe(context) {
    await openInbox(context);
    const {x, y} = await getRow(context, 'Kitchen refit').boundingBox();
    await context.page.mouse.move(x + 30, y + 30);
    await context.page.mouse.down();
    await context.page.mouse.move(x + 140, y + 30, {steps: 10});
  },

  async search(context) {
    const {app, captureStep} = context;
    await openInbox(context);
    await app.pressControl('Search mail');
    await app.waitForText('From someone');
    await captureStep('searchStart');
    await app.fillField('Search', 'zeppelin');
    await app.waitForText('No matches');
    await captureStep('searchEmpty');
    await app.fillField('Search', 'oak');
    await getRow(context, '').waitFor();
  },

  async empty({app, server}) {
    await app.openApp(await server.createOwner());
    await app.waitForText('You’re all caught up');
  },

  async loading({app, page, signInDemoUser}) {
    await page.route(LIST_URL_PATTERN, () => {});
    await app.openApp(await signInDemoUser());
    await app.waitForText('Search mail');
  },

  async crash({app, page, signInDemoUser, allowErrors}) {
    allowErrors();
    await page.route(LIST_URL_PATTERN, async route => {
      const response = await route.fetch();
      const body = (await response.text()).replaceAll(
        '"displayNames"',
        '"otherField"',
      );
      await route.fulfill({response, body});
    });
    await app.openApp(await signInDemoUser());
    await app.waitForText('Your mail is safe');
  },

  async error({app, page, signInDemoUser}) {
    await page.route(LIST_URL_PATTERN, route => route.fulfill({status: 500}));
    await app.openApp(await signInDemoUser());
    // The prefetch retries Inbox, behind a skeleton, before it moves on to Sent.
    await page.waitForRequest(/folder=sent/);
    await app.waitForText('Couldn’t load your mail');
  },
};
