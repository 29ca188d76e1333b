import * as Location from 'expo-location';

// getCurrentPositionAsync has no timeout, and a GPS fix indoors and offline may never arrive.
const POSITION_TIMEOUT_MS = 20_000;

function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    // Lower accuracy levels rely on the network and cannot tell neighbouring houses apart.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export const location = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCoordinates() {
    const { coords } = await getCurrentPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
