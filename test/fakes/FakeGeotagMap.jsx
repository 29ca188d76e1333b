import { View } from 'react-native';

export function FakeGeotagMap({ lat, lng, style, accessibilityLabel }) {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: `${lat}, ${lng}` }}
      style={style}
    />
  );
}
