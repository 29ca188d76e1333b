import { createFakePermission } from './createFakePermission';

/** A scheduled reminder counts as delivered once `clock` has passed its time. */
export function createFakeNotifications({ clock, ...permissionOptions }) {
  const permission = createFakePermission(permissionOptions);
  let tapListener = null;
  let scheduledReminders = [];
  let deliveredReminders = [];
  let coldStartTap = null;

  const isDue = (reminder) => new Date(reminder.at) <= clock.getNow();

  function deliverDueReminders() {
    const dueReminders = scheduledReminders.filter(isDue);
    scheduledReminders = scheduledReminders.filter((reminder) => !dueReminders.includes(reminder));
    if (permission.isGranted()) deliveredReminders = [...deliveredReminders, ...dueReminders];
  }

  function getDelivered() {
    deliverDueReminders();
    return deliveredReminders;
  }

  return {
    ...permission,
    async replaceReminders(reminders) {
      deliverDueReminders();
      scheduledReminders = reminders.filter((reminder) => !isDue(reminder));
    },
    async clearReminders() {
      scheduledReminders = [];
      deliveredReminders = [];
      coldStartTap = null;
    },
    subscribeToTaps(listener) {
      if (coldStartTap) listener(coldStartTap);
      coldStartTap = null;
      tapListener = listener;
      return () => {
        tapListener = null;
      };
    },

    getDelivered,
    getScheduled() {
      deliverDueReminders();
      return scheduledReminders;
    },
    /** Taps a delivered reminder. With no subscriber, it is the tap that starts the app. */
    tapReminder(id) {
      const reminder = getDelivered().find((candidate) => candidate.id === id);
      if (!reminder) throw new Error(`No delivered reminder has id ${id}`);
      deliveredReminders = deliveredReminders.filter((candidate) => candidate !== reminder);

      const tap = { clientId: reminder.clientId };
      if (tapListener) tapListener(tap);
      else coldStartTap = tap;
    },
  };
}
