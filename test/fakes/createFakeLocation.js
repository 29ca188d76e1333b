import { createFakePermission } from './createFakePermission';

const SAO_PAULO = { lat: -23.55052, lng: -46.63331 };

/** `coordinates: null` simulates a phone that cannot determine its position. */
export function createFakeLocation({ coordinates = SAO_PAULO, ...permissionOptions } = {}) {
  const permission = createFakePermission(permissionOptions);
  return {
    ...permission,
    async getCoordinates() {
      if (!permission.isGranted()) throw new Error('Location permission is not granted');
      if (!coordinates) throw new Error('Location is unavailable');
      return coordinates;
    },
  };
}
