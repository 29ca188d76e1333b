import { LIMITS } from '@soleira/domain';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { useStyles } from '@hooks/useStyles';
import { useTranslation } from '@hooks/useTranslation';
import { MIN_TOUCH_SIZE, radius, spacing } from '@themes/metrics';
import { typography } from '@themes/typography';

const FIELDS_PER_ROW = 6;
// Three digits, or the longest label, fill a field at this scale on a 360-point screen.
const MAX_FIELD_FONT_SCALE = 1.15;

function AgeField({ index, field, onChangeText }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isHolder = index === 0;
  const [isFocused, setIsFocused] = useState(false);
  const isInUse = isHolder || isFocused || field.text !== '';
  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        variant="footnote"
        color="onAppBarVariant"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
      >
        {isHolder
          ? t('common.relationship.holder')
          : t('simulation.quote.dependent', { position: index })}
      </Text>
      <TextInput
        aria-label={
          isHolder
            ? t('simulation.quote.holderAge')
            : t('simulation.quote.dependentAge', { position: index })
        }
        value={field.text}
        onChangeText={(text) => onChangeText(index, text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={isFocused ? '' : '+'}
        placeholderTextColor={isInUse ? colors.onSurfaceVariant : colors.onAppBarVariant}
        inputMode="numeric"
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t('common.actions.done')}
        // Android selects the text again at the first layout while focused, which can follow the
        // first digit: the second digit would replace it, and 38 would be priced as 8.
        selectTextOnFocus={!isFocused}
        maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
        style={[
          styles.input,
          isInUse && styles.inputInUse,
          isFocused && styles.focusedInput,
          field.isInvalid && styles.invalidInput,
        ]}
      />
    </View>
  );
}

/** The age inputs of a quick quote, for the AppBar. The second row appears when it is needed. */
export function AgeFields({ fields, onChangeText }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const needsSecondRow = fields.slice(FIELDS_PER_ROW - 1).some((field) => field.text !== '');
  const visibleFields = needsSecondRow ? fields : fields.slice(0, FIELDS_PER_ROW);
  return (
    <>
      <View style={styles.fields}>
        {visibleFields.map((field, index) => (
          <AgeField key={index} index={index} field={field} onChangeText={onChangeText} />
        ))}
      </View>
      {fields.some((field) => field.isInvalid) && (
        <Notice
          tone="error"
          message={t('simulation.quote.invalidAge.message', { limit: LIMITS.age })}
        />
      )}
    </>
  );
}

const createStyles = ({ colors }) => ({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  // Slightly under one sixth, because rounding could otherwise wrap the last field of a row.
  field: { width: '16.6%', gap: spacing.xs },
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.xs - 1,
    padding: 0,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
    backgroundColor: colors.appBarControl,
    color: colors.onSurface,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputInUse: { borderColor: colors.onAppBarVariant, backgroundColor: colors.surface },
  focusedInput: { borderColor: colors.accent },
  invalidInput: {
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
    color: colors.error,
  },
});
