import { RELATIONSHIPS } from '@soleira/domain';

import { Button } from '@components/atoms/Button';
import { ChoiceField } from '@components/forms/ChoiceField';
import { FormLayout } from '@components/forms/FormLayout';
import { InputField } from '@components/forms/InputField';
import { taxIdMask } from '@components/forms/masks';
import { AppBar } from '@components/molecules/AppBar';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { SectionCard } from '@components/molecules/SectionCard';
import { useConfirmation } from '@context/ConfirmationContext';
import { useDependentForm, useDependentFormSource } from '@hooks/forms/useDependentForm';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

import { BirthDateField } from './form/BirthDateField';
import { buildFieldLabels } from './form/fieldLabels';
import { describeQuoteStep, getNextQuoteRoute } from './form/quoteRegistration';
import { SkipButton } from './form/SkipButton';

const FIELD_ORDER = ['name', 'birthDate', 'taxId', 'relationship'];

function DependentForm({ source, quotedAge, onFinished }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const askConfirmation = useConfirmation();

  function finishForm(message) {
    showSuccess(message);
    onFinished();
  }

  const form = useDependentForm(source, {
    onSaved: () => finishForm(t('clients.dependent.saved')),
    onRemoved: () => finishForm(t('clients.dependent.removed')),
  });

  async function confirmRemoval() {
    const isConfirmed = await askConfirmation({
      title: t('clients.dependent.removeTitle', { name: source.values.name }),
      message: t('clients.dependent.removeMessage'),
      confirmLabel: t('clients.dependent.remove'),
      isDestructive: true,
    });
    if (isConfirmed) form.removeDependent();
  }

  return (
    <FormLayout form={form} fieldLabels={buildFieldLabels(t, FIELD_ORDER)}>
      <SectionCard title={t('clients.sections.personal')}>
        <InputField name="name" autoCapitalize="words" />
        <BirthDateField quotedAge={quotedAge} defaultAge={10} />
        <InputField name="taxId" mask={taxIdMask} hint={t('clients.dependent.taxIdHint')} />
        <ChoiceField
          name="relationship"
          options={RELATIONSHIPS.map((value) => ({
            value,
            label: t(`common.relationship.${value}`),
          }))}
        />
      </SectionCard>
      {source.dependentId && (
        <Button
          variant="text"
          isDestructive
          icon="account-remove-outline"
          label={t('clients.dependent.remove')}
          onPress={confirmRemoval}
        />
      )}
    </FormLayout>
  );
}

export function DependentFormScreen({ navigation, route }) {
  const { clientId, dependentId, quote, beneficiaryIndex } = route.params;
  const { t } = useTranslation();
  const query = useDependentFormSource({ clientId, dependentId });

  function openNextQuoteStep() {
    const { name, params } = getNextQuoteRoute({ clientId, quote, beneficiaryIndex });
    navigation.replace(name, params);
  }

  return (
    <>
      <AppBar
        title={dependentId ? t('clients.dependent.editTitle') : t('clients.dependent.newTitle')}
        subtitle={quote ? describeQuoteStep(t, quote, beneficiaryIndex) : query.data?.clientName}
        actions={quote && <SkipButton onPress={openNextQuoteStep} />}
      />
      <QueryBoundary query={query}>
        {(source) => (
          <DependentForm
            source={source}
            quotedAge={quote?.ages[beneficiaryIndex]}
            onFinished={quote ? openNextQuoteStep : navigation.goBack}
          />
        )}
      </QueryBoundary>
    </>
  );
}
