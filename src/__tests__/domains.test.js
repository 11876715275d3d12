import {screen, within} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {openBusinessItem} from './support/navigation';
import {renderAppAsOwner} from './support/renderApp';
import {createUniqueName, server} from './support/server';

function publishRecords(domain, kinds) {
  return server.postConsole(`/api/domains/${domain.id}/publish`, {kinds});
}

async function renderRecordsStep() {
  const {owner, platform} = await renderAppAsOwner({
    stage: 'domain',
    publishedKinds: [],
  });
  await screen.findByText('4 records to add');
  return {domain: owner.domain, platform};
}

test('a pasted URL is connected as its domain', async () => {
  await renderAppAsOwner({stage: 'account'});
  await pressControl('Use my own', 'tab');

  await fillFields({'Your domain': ' HTTPS://www.Lind-Studio.example/ '});
  await pressControl('Connect domain');

  expect(
    await screen.findByRole('heading', {name: 'lind-studio.example'}),
  ).toBeOnTheScreen();
});

test('acceptance check 2: Verify with the MX record missing shows it as not ok and stays verifying', async () => {
  const {domain} = await renderRecordsStep();
  await publishRecords(domain, ['spf', 'dkim', 'verification']);

  await pressControl('Verify');

  await screen.findByText('3 of 4 records found');
  expect(
    within(screen.getByTestId('record-mx')).getByText('Missing'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Verifying')).toBeOnTheScreen();
});

test('Verify with every record published opens Create Mailbox', async () => {
  const {domain} = await renderRecordsStep();
  await publishRecords(domain);

  await pressControl('Verify');

  expect(await screen.findByText('Create your address')).toBeOnTheScreen();
});

test('Finish later leads through Create Mailbox to the inbox', async () => {
  await renderRecordsStep();

  await pressControl('Finish later');
  await fillFields({'Your name': 'Maya Lind'});
  await pressControl('Open my inbox');

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('a copy button copies the whole value', async () => {
  const {domain, platform} = await renderRecordsStep();

  await pressControl('Copy DKIM value');

  const {value} = domain.records.find(record => record.kind === 'dkim');
  expect(platform.clipboard.setString).toHaveBeenCalledWith(value);
});

test('sharing includes every required record', async () => {
  const {domain, platform} = await renderRecordsStep();

  await pressControl('Share these records');

  const [{message}] = platform.share.shareText.mock.lastCall;
  expect(
    domain.records.filter(
      record => record.isRequired && !message.includes(record.value),
    ),
  ).toEqual([]);
});

test('a mistyped domain can be corrected', async () => {
  await renderRecordsStep();

  await pressControl('Correct the domain');
  await fillFields({'Your domain': 'corrected.example'});
  await pressControl('Save');

  expect(
    await screen.findByRole('heading', {name: 'corrected.example'}),
  ).toBeOnTheScreen();
});

test('a free domain replaces an unproven one during onboarding', async () => {
  const domainLabel = createUniqueName('lind');
  await renderRecordsStep();

  await pressControl('Get a free domain');
  await fillFields({'Domain name': domainLabel});
  await pressControl(`Reserve ${domainLabel}`);

  expect(
    await screen.findByText(`you@${domainLabel}.firmpost.example`),
  ).toBeOnTheScreen();
});

test('Compose without an active domain leads to its records', async () => {
  await renderAppAsOwner({publishedKinds: []});

  await pressControl('Compose');
  await pressControl('Finish domain setup');

  expect(await screen.findByText('4 records to add')).toBeOnTheScreen();
});

test('the Business tab shows a status change without a refresh', async () => {
  const {owner} = await renderAppAsOwner({publishedKinds: ['verification']});
  await pressControl('Business', 'tab');
  await screen.findByText('Verifying');

  await publishRecords(owner.domain);
  await server.requestApi(owner, 'POST', `/domains/${owner.domain.id}/verify`);

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('an account on a free domain connects its own and moves its addresses there', async () => {
  const name = `${createUniqueName('lind')}.example`;
  const {owner} = await renderAppAsOwner();
  await openBusinessItem('Domain');
  await pressControl('Connect your own domain');
  await fillFields({'Your domain': name});
  await pressControl('Connect domain');
  await screen.findByRole('heading', {name});
  const {items} = await server.requestApi(owner, 'GET', '/domains');
  await publishRecords(items.at(-1));
  await pressControl('Verify');

  await pressControl('Move addresses here');
  await pressControl('Move addresses');

  expect(
    await screen.findByText(`Your addresses now end in @${name}`),
  ).toBeOnTheScreen();
});

test('an unproven second domain can be removed', async () => {
  const {owner} = await renderAppAsOwner();
  await server.requestApi(owner, 'POST', '/domains', {name: 'mistake.example'});
  await openBusinessItem('Domain');
  await pressControl('mistake.example');

  await pressControl('Remove this domain');
  await pressControl('Remove');

  await screen.findByText('mistake.example was removed');
  expect(screen.queryByText('Other domains')).not.toBeOnTheScreen();
});
