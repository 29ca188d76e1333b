import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton } from '../interactions';

/** Starts on any tab. */
export async function openSyncCenter() {
  await openTab('Home');
  await pressButton(/^Sync center: /);
  await screen.findByLabelText(/^Queued: /);
}

/** Presses "Sync now" on Home or in the Sync center, and waits until that sync has finished. */
export async function syncNow() {
  await pressButton('Sync now');
  await screen.findByRole('button', { name: 'Sync now', busy: false });
}

export async function waitForReminders({ notifications }, reminderCount) {
  await waitFor(() => expect(notifications.getScheduled()).toHaveLength(reminderCount));
  return notifications.getScheduled();
}

export function tapDeliveredReminder({ notifications }) {
  const [reminder] = notifications.getDelivered();
  return act(async () => notifications.tapReminder(reminder.id));
}
