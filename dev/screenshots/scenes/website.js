import {WEBSITE_DESIGNS} from '@firmpost/common/schemas/websites';
import {
  LONG_WEBSITE,
  SAMPLE_WEBSITE,
  publishWebsite,
} from '../../samples/websites.js';
import {waitForModal} from '../sceneActions.js';

const CONTENTS = {
  full: SAMPLE_WEBSITE,
  name: {businessName: 'Harbor & Pine'},
  long: LONG_WEBSITE,
};

async function openBuilder({app, page}, user) {
  await app.openApp(user);
  await app.pressControl('Business', 'tab');
  await app.pressControl('Website');
  await page.frameLocator('iframe').locator('h1').waitFor();
}

export const scenes = {
  async unpublish(context) {
    const {app, page, captureStep} = context;
    await openBuilder(context, await context.signInDemoUser());
    await captureStep('live');
    await app.pressControl('Preview');
    await page.frameLocator('iframe').last().locator('h1').waitFor();
    await captureStep('preview');
    await app.pressControl('Close');
    await app.pressControl('Unpublish');
    await waitForModal(context, 'Cancel');
  },

  async draft(context) {
    await openBuilder(context, await context.server.createOwner());
  },

  async designs({page, server, capturePage}) {
    const owner = await server.createOwner({domainLabel: 'harbor-pine'});
    for (const design of Object.keys(WEBSITE_DESIGNS)) {
      for (const [name, content] of Object.entries(CONTENTS)) {
        await page.goto(
          (await publishWebsite(server, owner, {...content, design})).directUrl,
        );
        await capturePage(`${design}-${name}`);
      }
    }
    await page.goto(`${server.apiUrl}/sites/unknown.example`);
  },
};
