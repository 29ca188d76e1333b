import { getSetting, saveSettings } from './settings';

export function getLastRegion(store) {
  return getSetting(store, 'lastRegion');
}

/** Skips an unchanged value, because every commit reloads the open screens. */
export async function saveLastRegion(store, region) {
  if (region !== (await getLastRegion(store))) await saveSettings(store, { lastRegion: region });
}
