import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import {
  logContact,
  pickFollowUp,
  saveForm,
  waitForClientDetail,
} from '../../support/flows/clients';
import { fillField, pressButton, pressControl, waitUntilAbsent } from '../../support/interactions';
import { insertContact, renderClientDetail } from './support';

test('a contact appears in Latest activity', async () => {
  await renderClientDetail();

  await logContact({ type: 'Call', outcome: 'Call back', note: 'Wants a private room' });

  expect(await screen.findByText('Call · Call back')).toBeOnTheScreen();
  expect(screen.getByText('Wants a private room')).toBeOnTheScreen();
});

test('Save is disabled without an outcome or a note', async () => {
  await renderClientDetail();

  await pressButton('Log contact');

  expect(await screen.findByText('Outcome or note')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('a double tap on Save queues one operation', async () => {
  const { selectRows, setOnline } = await renderClientDetail();
  await setOnline(false);
  await pressButton('Log contact');
  await fillField('Note', 'Left a leaflet');
  const button = screen.getByLabelText('Save');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitForClientDetail();
  expect(selectRows('SELECT entity FROM outbox')).toEqual([{ entity: 'historyEntry' }]);
});

test('a quick choice becomes the open follow-up', async () => {
  await renderClientDetail();
  await pressButton('Log contact');
  await pressControl('radio', 'Not home');

  await pressControl('radio', 'Tomorrow');
  await saveForm();

  expect(await screen.findByRole('button', { name: /Follow-up scheduled/ })).toHaveTextContent(
    /Tomorrow, 09:00/,
  );
});

test('the pickers allow a follow-up in 1 minute', async () => {
  const { services, selectRows } = await renderClientDetail();
  services.clock.setNow('2027-01-19T15:30:00.000Z');

  await logContact({ followUpAt: new Date('2027-01-19T15:31:00.000Z') });

  expect(selectRows('SELECT followUpAt FROM history_entries')).toEqual([
    { followUpAt: expect.stringMatching(/^2027-01-19T15:31:/) },
  ]);
});

test('a follow-up in the past blocks Save', async () => {
  const { services } = await renderClientDetail();
  await pressButton('Log contact');
  await pressControl('radio', 'Interested');

  await pickFollowUp(addMinutes(services.clock.getNow(), -1));

  expect(await screen.findByText(/^This time has passed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('a follow-up that passes while the form is open is refused at Save', async () => {
  const { services, selectRows } = await renderClientDetail();
  await pressButton('Log contact');
  await pressControl('radio', 'Interested');
  await pressControl('radio', 'In 1 hour');
  services.clock.setNow(addMinutes(services.clock.getNow(), 61));

  await pressButton('Save');

  expect(await screen.findByText(/^This time has passed/)).toBeOnTheScreen();
  expect(selectRows('SELECT * FROM history_entries')).toEqual([]);
});

test('the next contact completes an overdue follow-up', async () => {
  await renderClientDetail({
    arrangeServer: (server, client) =>
      insertContact(server, client, { followUpAt: '2027-01-12T13:00:00.000Z' }),
  });
  expect(screen.getByText('Follow-up overdue')).toBeOnTheScreen();

  await logContact();

  await waitUntilAbsent(() => screen.queryByText('Follow-up overdue'));
});

describe('notification permission', () => {
  test('is requested before the first follow-up commits', async () => {
    const { services, selectRows } = await renderClientDetail();
    let entriesAtRequest;
    services.notifications.requestPermission = async () => {
      entriesAtRequest = selectRows('SELECT * FROM history_entries');
      return 'granted';
    };

    await logContact({ followUpAt: addMinutes(services.clock.getNow(), 30) });

    expect(entriesAtRequest).toEqual([]);
  });

  test('is not requested for a contact without a follow-up', async () => {
    const { services } = await renderClientDetail();

    await logContact();

    expect(await services.notifications.getPermission()).toBe('undetermined');
  });

  test('a denial still saves the follow-up', async () => {
    const { services } = await renderClientDetail();
    services.notifications.setRequestResult('denied');

    await logContact({ followUpAt: addMinutes(services.clock.getNow(), 30) });

    expect(await screen.findByText('Follow-up scheduled')).toBeOnTheScreen();
  });

  test.each([
    ['granted', 'Reminder at 09:00'],
    ['denied', 'At 09:00'],
  ])('when %s, the follow-up reads "%s"', async (permission, expectedText) => {
    const { services } = await renderClientDetail();
    services.notifications.setPermission(permission);
    await pressButton('Log contact');

    await pressControl('radio', 'Tomorrow');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
