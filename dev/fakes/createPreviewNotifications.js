import { createFakeNotifications } from '../../test/fakes/createFakeNotifications';
import { showNotification } from './systemOverlays';

const POLL_INTERVAL_MS = 500;

/** Shows the latest delivered reminder as a banner in the page. */
export function createPreviewNotifications(options) {
  const notifications = createFakeNotifications(options);
  let visibleReminder;
  let banner;

  setInterval(() => {
    const reminder = notifications.getDelivered().at(-1);
    if (reminder === visibleReminder) return;
    visibleReminder = reminder;
    banner?.remove();
    if (reminder) banner = showNotification(reminder, () => notifications.tapReminder(reminder.id));
  }, POLL_INTERVAL_MS);

  return notifications;
}
