import {
  findConversation,
  getRow,
  openConversation,
  openFolder,
  openInbox,
  waitForModal,
} from '../sceneActions.js';

function createSearchScene(subject) {
  return async context => {
    await openInbox(context);
    await findConversation(context, subject);
  };
}

function createFolderScene(folderName, subject = '') {
  return async context => {
    await openInbox(context);
    await openFolder(context, folderName);
    await openConversation(context, subject);
  };
}

export const scenes = {
  async thread(context) {
    const {app, captureStep} = context;
    await openInbox(context);
    await openConversation(context, 'Kitchen refit');
    await captureStep('open');
    await app.pressControl(/show addresses$/);
    await app.pressControl('Show quoted text');
    await captureStep('details');
    await app.pressControl('More');
    await waitForModal(context);
    await captureStep('options');
    await app.pressControl('Block sender');
    await waitForModal(context, 'Cancel');
  },

  newsletter: createSearchScene('New this month'),
  virus: createSearchScene('Site photos'),
  image: createSearchScene('Photos from the loft'),
  failed: createSearchScene('Reeded glass'),
  spam: createFolderScene('Spam'),
  scheduled: createFolderScene('Scheduled'),

  async missing(context) {
    await context.page.route(/\/threads\//, route =>
      route.fulfill({status: 404}),
    );
    await openInbox(context);
    await getRow(context, 'Kitchen refit').click();
    await context.app.waitForText('moved or deleted');
  },

  async loading(context) {
    await context.page.route(/\/threads\//, () => {});
    await openInbox(context);
    await getRow(context, 'Kitchen refit').click();
    await context.app.getControl('Back').waitFor();
  },
};
