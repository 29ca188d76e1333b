import { useNavigation } from '@react-navigation/native';
import { getFirstName } from '@soleira/domain';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useLandscape } from '@hooks/useLandscape';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { describeOffer } from '../describeOffer';
import { SignatureCanvas } from './SignatureCanvas';
import { useSignaturePad } from './useSignaturePad';

// The contract scales the image to a fixed height, so a taller canvas would shrink the signature.
const MIN_CANVAS_ASPECT_RATIO = 3 / 2;

export function SignaturePad({ sale, snapshot, onInkChange }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const navigation = useNavigation();
  const isLandscape = useLandscape();
  // Tablets and split-screen windows can ignore the orientation lock.
  const { width, height } = useWindowDimensions();
  const isPortraitWindow = height > width;
  const { canvasRef, canvasKey, errorMessage, isSaving, addStroke, clearInk, submitSignature } =
    useSignaturePad(sale, onInkChange);
  const message = (
    <Text
      variant="caption"
      weight={errorMessage ? 'semibold' : 'regular'}
      color={errorMessage ? 'error' : 'onSurfaceVariant'}
      style={isPortraitWindow ? styles.portraitMessage : styles.fill}
      hasLimitedScale
    >
      {errorMessage ?? t('sales.signature.consent')}
    </Text>
  );
  return (
    <SafeAreaView style={styles.pad}>
      {isLandscape && <StatusBar hidden />}
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="onSurface"
          label={t('common.actions.close')}
          disabled={isSaving}
          onPress={navigation.goBack}
        />
        <View style={styles.fill}>
          <Text role="heading" variant="heading" numberOfLines={1} hasLimitedScale>
            {t('sales.signature.prompt', { name: getFirstName(snapshot.holder.name) })}
          </Text>
          <Text variant="caption" hasLimitedScale>
            {describeOffer({ t, formatDate }, snapshot)}
          </Text>
        </View>
      </View>
      <View style={[styles.canvas, { maxHeight: width / MIN_CANVAS_ASPECT_RATIO }]}>
        <SignatureCanvas
          key={canvasKey}
          canvasRef={canvasRef}
          isEnabled={!isSaving}
          onStrokeEnd={addStroke}
        />
      </View>
      {isPortraitWindow && message}
      <View style={styles.footer}>
        <Button
          variant="outlined"
          icon="eraser"
          label={t('sales.signature.clear')}
          disabled={isSaving}
          onPress={clearInk}
          style={styles.clearButton}
        />
        {!isPortraitWindow && message}
        <Button
          label={t('sales.signature.sign')}
          isLoading={isSaving}
          onPress={submitSignature}
          style={isPortraitWindow && styles.fill}
        />
      </View>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }) => ({
  pad: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  canvas: { flex: 1, marginVertical: 'auto' },
  clearButton: { backgroundColor: colors.surface },
  portraitMessage: { minHeight: 40, textAlign: 'center' },
});
