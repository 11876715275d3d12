import {callApi, watchApi} from '../api.js';
import {
  createActions,
  createButton,
  createCard,
  createElement,
  createHint,
} from '../elements.js';

export const title = 'DNS';

const RECORD_LABELS = {
  mx: 'MX',
  spf: 'SPF',
  dkim: 'DKIM',
  verification: 'TXT',
  dmarc: 'DMARC',
  website: 'CNAME',
};

function createRecordButton(domain, {kind, isPublished}) {
  const label = RECORD_LABELS[kind];
  return createButton(
    `${isPublished ? 'Remove' : 'Publish'} ${label}`,
    async () => {
      await callApi(
        `/domains/${domain.id}/${isPublished ? 'unpublish' : 'publish'}`,
        {kinds: [kind]},
      );
      return `${label} ${isPublished ? 'removed' : 'published'}`;
    },
  );
}

function createDomainCard(domain) {
  async function publishRequiredRecords() {
    await callApi(`/domains/${domain.id}/publish`, {});
    return 'Published. Tap Verify in the app.';
  }

  return createCard(
    domain.name,
    createHint(`${domain.accountName}, ${domain.status}`),
    createActions(
      createButton('Publish all required', publishRequiredRecords, 'primary'),
      ...domain.records.map(record => createRecordButton(domain, record)),
    ),
  );
}

export async function renderPanel(signal) {
  const list = createElement('div', {style: 'display: contents'});
  await watchApi('/domains', signal, ({items}) =>
    list.replaceChildren(...items.map(createDomainCard)),
  );
  return [
    createHint('Each domain that is connected in the app appears here.'),
    list,
  ];
}
