import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

/** A decorative Material Design icon. `color` is the name of a theme colour. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant' }) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
