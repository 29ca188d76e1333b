import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_SCHEDULED_COUNT = 64;

// Without a handler, a reminder that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let lastUpdate = Promise.resolve();

// Updates run in order, so that one in progress cannot schedule a reminder after sign-out.
function enqueueUpdate(update) {
  lastUpdate = lastUpdate.then(update, update);
  return lastUpdate;
}

function selectNearestReminders(reminders) {
  return reminders
    .filter(({ at }) => Date.parse(at) > Date.now())
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .slice(0, MAX_SCHEDULED_COUNT);
}

function scheduleReminder({ id, at, title, body, clientId }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { clientId, at } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(at),
      channelId: CHANNEL_ID,
    },
  });
}

function matchesReminder({ identifier, content }, { id, at, title, body }) {
  return (
    identifier === id && content.data?.at === at && content.title === title && content.body === body
  );
}

async function updateSchedule(reminders, channelName) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  const nearestReminders = selectNearestReminders(reminders);
  // Android can deliver an alarm late, so one that is due but still scheduled is kept.
  const dueReminders = reminders.filter(({ at }) => Date.parse(at) <= Date.now());
  const keptReminders = [...nearestReminders, ...dueReminders];
  const requests = await Notifications.getAllScheduledNotificationsAsync();

  await Promise.all(
    requests
      .filter((request) => !keptReminders.some((reminder) => matchesReminder(request, reminder)))
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
  await Promise.all(
    nearestReminders
      .filter((reminder) => !requests.some((request) => matchesReminder(request, reminder)))
      .map(scheduleReminder),
  );
}

export const notifications = {
  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report "denied" before the user has ever been asked.
    return !granted && canAskAgain ? 'undetermined' : status;
  },
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  replaceReminders: (reminders, { channelName }) =>
    enqueueUpdate(() => updateSchedule(reminders, channelName)),

  clearReminders: () =>
    enqueueUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    }),

  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener({ clientId: response.notification.request.content.data.clientId });
    }

    // The tap that started the app happened before any listener existed.
    const coldStartResponse = Notifications.getLastNotificationResponse();
    if (coldStartResponse) handleResponse(coldStartResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
