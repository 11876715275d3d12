import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {renderApp, renderAppAsOwner} from './support/renderApp';
import {createUniqueName, server} from './support/server';

const PASSWORD = 'a long enough password';

async function submitSignUp(email) {
  const rendered = await renderApp();
  await pressControl('Create your business email');
  await fillFields({
    'Business name': 'Lind Studio',
    'Your current email': email,
    Password: PASSWORD,
  });
  await pressControl('Continue');
  return rendered;
}

async function startSignUp() {
  const email = `${createUniqueName('maya')}@external.example`;
  const rendered = await submitSignUp(email);
  await screen.findByText('Check your email');
  return {...rendered, email};
}

test('sign-up with the mailed code opens the domain step', async () => {
  const {email} = await startSignUp();

  await fillFields({Code: await server.getMailedCode(email)});
  await pressControl('Confirm');

  expect(await screen.findByText('Choose your domain')).toBeOnTheScreen();
});

test('sign-up resumes at the code after a restart', async () => {
  const {platform, unmount} = await startSignUp();

  unmount();
  await renderApp({platform});

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('sign-up shows a wrong code beside its field and keeps it', async () => {
  const {email} = await startSignUp();
  const wrongCode =
    (await server.getMailedCode(email)) === '222222' ? '333333' : '222222';

  await fillFields({Code: wrongCode});
  await pressControl('Confirm');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue(wrongCode);
});

test('sign-up shows a malformed address beside its field and keeps the other fields', async () => {
  await submitSignUp('maya@');

  expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue(
    'Lind Studio',
  );
});

test('acceptance check 1: an alternative to a taken name becomes the active domain and opens Create Mailbox', async () => {
  const takenLabel = createUniqueName('harbor');
  await server.createOwner({domainLabel: takenLabel});
  const {owner} = await renderAppAsOwner({stage: 'account'});

  await fillFields({'Domain name': takenLabel});
  await pressControl(`${takenLabel}hq.firmpost.example`, 'radio');
  await pressControl(`Reserve ${takenLabel}hq`);

  expect(await screen.findByText('Create your address')).toBeOnTheScreen();
  const {domain} = await server.requestApi(owner, 'GET', '/me');
  expect(domain).toMatchObject({
    name: `${takenLabel}hq.firmpost.example`,
    status: 'active',
  });
});

test('the business name is offered as the free domain', async () => {
  await renderAppAsOwner({stage: 'account', businessName: 'Vale Ceramics'});

  expect(
    await screen.findByText('valeceramics.firmpost.example is available'),
  ).toBeOnTheScreen();
});

test('a name that is taken after its check leads to alternatives', async () => {
  const domainLabel = createUniqueName('harbor');
  await renderAppAsOwner({stage: 'account'});
  await fillFields({'Domain name': domainLabel});
  await screen.findByText(/is available/);
  await server.createOwner({domainLabel});

  await pressControl(`Reserve ${domainLabel}`);

  expect(await screen.findAllByRole('radio')).toHaveLength(10);
});

test('onboarding resumes at Create Mailbox, which suggests an address and opens the inbox', async () => {
  const {owner} = await renderAppAsOwner({stage: 'domain'});

  await fillFields({'Your name': 'Zoë Lind'});
  await pressControl('Open my inbox');

  await screen.findByText('Inbox');
  expect(screen.getByText(`zoe@${owner.domain.name}`)).toBeOnTheScreen();
});

test('a new teammate replaces the temporary password and is asked for a recovery address', async () => {
  const teammate = await server.requestApi(
    await server.createOwner(),
    'POST',
    '/mailboxes',
    {localPart: 'tom', displayName: 'Tom Okafor'},
  );
  await renderApp();
  await fillFields({
    Email: teammate.address,
    Password: teammate.temporaryPassword,
  });
  await pressControl('Sign in');

  await fillFields({'New password': PASSWORD});
  await pressControl('Continue');
  await pressControl('Not now');

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});
