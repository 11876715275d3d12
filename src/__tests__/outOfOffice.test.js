import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {expectServerEvents} from './support/calendar';
import {createExternalAddress} from './support/mail';
import {openBusinessItem} from './support/navigation';
import {renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

async function saveOutOfOffice() {
  const {owner} = await renderAppAsOwner();
  await openBusinessItem('Away');
  await fillFields({'Automatic reply': 'At the trade fair.'});
  await pressControl('Save');
  await screen.findByText('Your time away is saved');
  return owner;
}

test('while out of office, a sender gets the typed reply', async () => {
  const {address} = await saveOutOfOffice();
  const from = createExternalAddress();

  await server.sendInboundMessage({
    from,
    to: address,
    subject: 'Quote',
    text: 'Hello',
  });

  expect(await server.listExternalMessages(from)).toMatchObject([
    {text: expect.stringContaining('At the trade fair.')},
  ]);
});

test('deleting the out-of-office period clears the calendar', async () => {
  const owner = await saveOutOfOffice();
  await expectServerEvents(owner, [{title: 'Away', isAllDay: true}]);
  await pressControl('Away');

  await pressControl('Delete time away');
  await pressControl('Delete');

  await screen.findByText('Time away deleted');
  await expectServerEvents(owner, []);
});
