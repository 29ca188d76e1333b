import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useAction } from '@hooks/useAction';
import { useBiometrics } from '@hooks/useBiometrics';
import { useTranslation } from '@hooks/useTranslation';

export function SecurityCard({ onChangePin }) {
  const { t } = useTranslation();
  const { isAvailable, isEnabled, enableBiometrics, disableBiometrics } = useBiometrics();
  const { runAction } = useAction(isEnabled ? disableBiometrics : enableBiometrics);
  return (
    <SectionCard isList>
      <ListRow
        icon="lock-outline"
        title={t('settings.changePin.title')}
        subtitle={t('settings.changePin.hint')}
        onPress={onChangePin}
      />
      {isAvailable && (
        <ListRow
          role="switch"
          aria-checked={isEnabled}
          icon="fingerprint"
          title={t('settings.biometrics')}
          trailing={
            <View aria-hidden style={styles.indicator}>
              <Switch value={isEnabled} />
            </View>
          }
          onPress={() => runAction()}
        />
      )}
    </SectionCard>
  );
}

// The whole row is the control, so the switch only shows its state.
const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
