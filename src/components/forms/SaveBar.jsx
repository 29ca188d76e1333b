import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { BottomBar } from '@components/molecules/BottomBar';
import { useTranslation } from '@hooks/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '@themes/metrics';

function InvalidFieldSummary({ invalidFields, onPress }) {
  const { t } = useTranslation();
  const count = invalidFields.length;
  const title = invalidFields.some((field) => field.isBlank)
    ? t('clients.form.fieldsToFill', { count })
    : t('clients.form.fieldsToCheck', { count });
  const labels = invalidFields.map((field) => field.label).join(', ');
  return (
    <Touchable aria-label={`${title}: ${labels}`} onPress={onPress} style={styles.summary}>
      <View style={styles.title}>
        <Text weight="semibold" color="primary" style={styles.titleText}>
          {title}
        </Text>
        <Icon name="chevron-right" size={18} color="primary" />
      </View>
      <Text variant="caption" numberOfLines={1}>
        {labels}
      </Text>
    </Touchable>
  );
}

/** While Save is disabled, the bar names the fields that block it and leads to the first of them. */
export function SaveBar({ invalidFields, isSaving, onRevealErrors, onSave }) {
  const { t } = useTranslation();
  const isValid = invalidFields.length === 0;
  return (
    <BottomBar>
      <View style={styles.row}>
        {!isValid && (
          <InvalidFieldSummary
            invalidFields={invalidFields}
            onPress={() => onRevealErrors(invalidFields[0].name)}
          />
        )}
        <Button
          label={t('common.actions.save')}
          disabled={!isValid}
          isLoading={isSaving}
          onPress={onSave}
          style={isValid ? styles.wideButton : styles.narrowButton}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  title: { flexDirection: 'row', alignItems: 'center' },
  titleText: { flexShrink: 1 },
  wideButton: { flex: 1 },
  narrowButton: { minWidth: 104 },
});
