/** Steps that the scenes of several areas share. Each takes a scene's context. */

export const getRow = ({page}, subject) =>
  page
    .getByRole('button', {name: new RegExp(`, ${subject}.*\\d:\\d\\d`)})
    .first();

export async function openInbox(context) {
  await context.app.openApp(await context.signInDemoUser());
  await getRow(context, 'Kitchen refit').waitFor();
}

export async function openBusinessTab({app}, user) {
  await app.openApp(user);
  await app.pressControl('Business', 'tab');
}

/** Presses `controlName` and answers the file dialog with a file `name` that holds `content`. */
export async function chooseFile({app, page}, controlName, name, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressControl(controlName),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'text/plain',
    buffer: Buffer.from(content),
  });
}

/** Leaves requests to `url` unanswered. Resolves to a function that fails them and later ones. */
export async function holdRequests({page}, url) {
  const heldRoutes = [];
  const failRequest = route => route.fulfill({status: 500});
  await page.route(url, route => heldRoutes.push(route));
  return async function failRequests() {
    await page.route(url, failRequest);
    await Promise.all(heldRoutes.map(failRequest));
  };
}

export async function openFolder({app}, name) {
  await app.pressControl(/choose a folder$/);
  await app.pressControl(name);
  await app.getControl(`${name}, choose a folder`).waitFor();
}

/** Opens a conversation through search, which reaches rows that the list has not drawn. */
export async function findConversation(context, subject) {
  await context.app.pressControl('Search mail');
  await context.app.fillField('Search', subject);
  await openConversation(context, subject);
}

export async function openConversation(context, subject) {
  await getRow(context, subject).click();
  await context.page
    .frameLocator('iframe')
    .last()
    .locator('message-frame[style]')
    .waitFor();
}

/** Waits until the control `name` of an opening sheet or dialog has stopped moving. */
export async function waitForModal({app, page}, name = 'Dismiss') {
  await app.getControl(name).hover();
  await page.waitForTimeout(250);
}
