import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

// About 400 metres.
const SPAN_DEGREES = 0.004;

function StaticMap({ lat, lng, style, accessibilityLabel }) {
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={[styles.frame, style]}
    >
      <MapView
        liteMode
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
        region={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      >
        <Marker coordinate={coordinate} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});

// On Android, mounting a map without a Google Maps key crashes the app.
const isMapAvailable = Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsKey;

export const GeotagMap = isMapAvailable ? StaticMap : null;
