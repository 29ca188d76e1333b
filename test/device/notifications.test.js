import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '@services/device/notifications';

const mockRequests = new Map();
let mockLastResponse = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockRequests.set(request.identifier, request),
  ),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => {
    mockLastResponse = null;
  },
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;
const MINUTE_MS = 60_000;

function buildReminder({ id = 'first', inMinutes = 5, ...overrides } = {}) {
  const at = new Date(Date.now() + inMinutes * MINUTE_MS).toISOString();
  return { id, at, title: 'Follow-up', body: 'Helena Prado', clientId: 'helena', ...overrides };
}

const buildResponse = (clientId) => ({
  notification: { request: { content: { data: { clientId } } } },
});
const replaceReminders = (reminders) =>
  notifications.replaceReminders(reminders, { channelName: 'Retornos' });
const getScheduledIds = () => [...mockRequests.keys()];

beforeEach(() => mockRequests.clear());
afterEach(() => jest.useRealTimers());

describe('scheduling', () => {
  test('uses a date trigger on the reminder channel', async () => {
    const reminder = buildReminder();

    await replaceReminders([reminder]);

    expect(mockRequests.get(reminder.id).trigger).toEqual({
      type: 'date',
      date: new Date(reminder.at),
      channelId: 'reminders',
    });
  });

  test('creates the named channel only on Android', async () => {
    await replaceReminders([]);

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [['reminders', { name: 'Retornos', importance: 6 }]], ios: [] }),
    );
  });

  test('cancels a reminder that is no longer listed', async () => {
    await replaceReminders([buildReminder({ id: 'first' })]);

    await replaceReminders([buildReminder({ id: 'second' })]);

    expect(getScheduledIds()).toEqual(['second']);
  });

  test('does not schedule an unchanged reminder again', async () => {
    const reminder = buildReminder();
    await replaceReminders([reminder]);

    await replaceReminders([reminder]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('replaces a reminder whose text changed', async () => {
    const reminder = buildReminder();
    await replaceReminders([reminder]);

    await replaceReminders([{ ...reminder, title: 'Retorno' }]);

    expect(mockRequests.get(reminder.id).content.title).toBe('Retorno');
  });

  test('skips a reminder in the past', async () => {
    await replaceReminders([buildReminder({ inMinutes: -1 })]);

    expect(getScheduledIds()).toEqual([]);
  });

  test('keeps a due reminder that the system has not delivered yet', async () => {
    const reminder = buildReminder({ inMinutes: 1 });
    await replaceReminders([reminder]);
    jest.useFakeTimers({ now: Date.now() + 2 * MINUTE_MS });

    await replaceReminders([reminder]);

    expect(getScheduledIds()).toEqual([reminder.id]);
  });

  test('schedules only the nearest 64', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) =>
      buildReminder({ id: `reminder-${index}`, inMinutes: index + 1 }),
    );

    await replaceReminders(reminders.toReversed());

    expect(getScheduledIds()).toEqual(reminders.slice(0, 64).map(({ id }) => id));
  });

  test('schedules normally after a failed update', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
    await expect(replaceReminders([buildReminder()])).rejects.toThrow();

    await replaceReminders([buildReminder({ id: 'second' })]);

    expect(getScheduledIds()).toEqual(['second']);
  });

  test('shows a banner while the app is open', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('clearing', () => {
  test('removes the reminders of an update in progress', async () => {
    await Promise.all([replaceReminders([buildReminder()]), notifications.clearReminders()]);

    expect(getScheduledIds()).toEqual([]);
  });

  test('dismisses delivered reminders', async () => {
    await notifications.clearReminders();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('taps', () => {
  test('reports the client of a tapped reminder', () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(buildResponse('helena'));

    expect(listener).toHaveBeenCalledWith({ clientId: 'helena' });
  });

  test('reports the tap that started the app once', () => {
    mockLastResponse = buildResponse('helena');
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ clientId: 'helena' }]]);
  });
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(expected);
  });

  test('reports a refused request as denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    });

    expect(await notifications.requestPermission()).toBe('denied');
  });
});
