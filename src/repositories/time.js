import { toCalendarDate } from '@soleira/domain';

export function getCurrentInstant({ services }) {
  return services.clock.getNow().toISOString();
}

export function getCurrentTimeMs({ services }) {
  return services.clock.getNow().getTime();
}

export function getToday({ services }) {
  return toCalendarDate(services.clock.getNow());
}
