import { screen, waitFor } from '@testing-library/react-native';

import { answerDialog, pressButton, pressControl } from '../../support/interactions';
import { insertContact, renderClientDetail } from './support';

const GEOTAG = { lat: -22.8967, lng: -47.0489 };

test('Details shows the fields with their masks', async () => {
  await renderClientDetail({ clientFields: { taxId: '52998224725', phone: '19900000142' } });

  await pressControl('radio', 'Details');

  expect(await screen.findByText('529.982.247-25')).toBeOnTheScreen();
  expect(screen.getByText('(19) 90000-0142')).toBeOnTheScreen();
});

test('Details shows the geotag on a map', async () => {
  await renderClientDetail({ clientFields: GEOTAG });

  await pressControl('radio', 'Details');

  expect(await screen.findByLabelText("Map of the client's location")).toHaveAccessibilityValue({
    text: '-22.8967, -47.0489',
  });
});

test('Details shows the coordinates in a build without a map', async () => {
  await renderClientDetail({ clientFields: GEOTAG, services: { GeotagMap: null } });

  await pressControl('radio', 'Details');

  expect(await screen.findByText('-22.89670, -47.04890')).toBeOnTheScreen();
});

test('"See all" opens the entries that Latest activity omits', async () => {
  await renderClientDetail({
    arrangeServer(server, client) {
      for (const day of [11, 12, 13, 14]) {
        insertContact(server, client, { text: `Day ${day}`, at: `2027-01-${day}T13:00:00.000Z` });
      }
    },
  });
  expect(screen.queryByText('Day 11')).toBeNull();

  await pressButton('See all');

  expect(await screen.findByText('Day 11')).toBeOnTheScreen();
});

test('a confirmed deletion returns to the list without the client', async () => {
  await renderClientDetail();

  await pressButton('More options');
  await pressButton('Delete client');
  await answerDialog('Delete');

  expect(await screen.findByText('No clients yet — add your first')).toBeOnTheScreen();
});

test("a supervisor's reassignment reaches the server", async () => {
  const { server, client } = await renderClientDetail({ role: 'supervisor' });

  await pressButton('More options');
  await pressButton('Reassign client');
  await pressControl('radio', 'Tiago Moura');
  await answerDialog('Reassign');

  await waitFor(() =>
    expect(server.findRecord('client', client.id).ownerId).toBe(server.users.teammate.id),
  );
});

test('a rep is not offered reassignment', async () => {
  await renderClientDetail();

  await pressButton('More options');

  await screen.findByText('Delete client');
  expect(screen.queryByText('Reassign client')).toBeNull();
});

test('a client that is reassigned while open is replaced by an explanation', async () => {
  const { server, client, setOnline } = await renderClientDetail();
  await setOnline(false);
  server.updateClient(client.id, { ownerId: server.users.teammate.id });

  await setOnline(true);

  expect(
    await screen.findByText('This record was deleted or moved to another rep.'),
  ).toBeOnTheScreen();
});
