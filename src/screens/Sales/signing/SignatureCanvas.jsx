import { Canvas, Path } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { radius, spacing } from '@themes/metrics';

import { useInkGesture } from './useInkGesture';

/** The drawing area. The view of `canvasRef` holds only the ink, so a capture has nothing else. */
export function SignatureCanvas({ canvasRef, isEnabled, onStrokeEnd }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { gesture, path } = useInkGesture({ isEnabled, onStrokeEnd });
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('sales.signature.area')} style={styles.paper}>
        <View style={styles.baseline}>
          <Text variant="caption" color="signatureHint" align="center">
            {t('sales.signature.hint')}
          </Text>
        </View>
        <View ref={canvasRef} collapsable={false} style={styles.fill}>
          <Canvas style={styles.fill}>
            <Path
              path={path}
              style="stroke"
              color={colors.signatureInk}
              strokeWidth={3}
              strokeCap="round"
              strokeJoin="round"
            />
          </Canvas>
        </View>
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }) => ({
  paper: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.signaturePaper,
  },
  baseline: {
    position: 'absolute',
    top: '75%',
    right: '8%',
    left: '8%',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.signatureLine,
  },
  fill: { flex: 1 },
});
