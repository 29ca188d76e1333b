import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@context/ServicesContext';
import { listReminderFollowUps } from '@repositories/followUps';
import { logUnexpectedError } from '@services/errors';

import { useLocalQuery } from './useLocalQuery';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** A notification is readable on a locked phone, so it has the client's name and nothing else. */
function buildReminder(t, { id, clientId, clientName, followUpAt }) {
  return {
    id,
    clientId,
    at: followUpAt,
    title: t('home.reminder.title'),
    body: t('home.reminder.body', { name: clientName }),
  };
}

/** Keeps the phone's scheduled notifications equal to the open follow-ups in the database. */
export function useReminderSchedule() {
  const services = useServices();
  const { t } = useTranslation();
  const { showErrorMessage } = useToast();
  // The query returns the same array while its content is equal, so most commits run no effect.
  const { data: reminders } = useLocalQuery(['reminderFollowUps'], listReminderFollowUps, {
    select: (followUps) => followUps.map((followUp) => buildReminder(t, followUp)),
  });
  const channelName = t('home.reminder.channel');
  const reportFailure = useEffectEvent(() => showErrorMessage(t('home.reminder.failed')));

  useEffect(() => {
    if (!reminders) return undefined;
    const { notifications, appState } = services;
    let isCurrent = true;
    let appliedPermission = null;

    async function scheduleReminders() {
      try {
        const permission = await notifications.getPermission();
        if (!isCurrent || permission === appliedPermission) return;
        await notifications.replaceReminders(permission === 'granted' ? reminders : [], {
          channelName,
        });
        appliedPermission = permission;
      } catch (error) {
        logUnexpectedError(services, 'reminder scheduling failed', error);
        if (isCurrent && reminders.length > 0) reportFailure();
      }
    }

    scheduleReminders();
    // The permission can change in the phone's settings. A failed attempt is retried here too.
    const unsubscribe = appState.subscribe((state) => state === 'active' && scheduleReminders());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [reminders, channelName, services]);
}

/** Calls `onTap({ clientId })` once for a tapped reminder, deferring it until `isEnabled`. */
export function useReminderTaps({ isEnabled, onTap }) {
  const { notifications } = useServices();
  const [latestTap, setLatestTap] = useState(null);
  const handledTap = useRef(null);
  const handleTap = useEffectEvent(onTap);

  useEffect(() => notifications.subscribeToTaps(setLatestTap), [notifications]);

  useEffect(() => {
    if (!isEnabled || latestTap === handledTap.current) return;
    handledTap.current = latestTap;
    handleTap(latestTap);
  }, [isEnabled, latestTap]);
}
