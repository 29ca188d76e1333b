import { useNavigation } from '@react-navigation/native';
import { SEXES } from '@soleira/domain';

import { ChoiceField } from '@components/forms/ChoiceField';
import { FormLayout } from '@components/forms/FormLayout';
import { InputField } from '@components/forms/InputField';
import { taxIdMask } from '@components/forms/masks';
import { AppBar } from '@components/molecules/AppBar';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { SectionCard } from '@components/molecules/SectionCard';
import { useClientForm, useClientFormSource } from '@hooks/forms/useClientForm';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';
import { replaceTopRoutes } from '@screens/stackActions';

import { AddressSection } from './form/AddressSection';
import { BirthDateField } from './form/BirthDateField';
import { buildFieldLabels } from './form/fieldLabels';
import { PhoneField } from './form/PhoneField';
import { describeQuoteStep, getNextQuoteRoute } from './form/quoteRegistration';
import { Suggestion } from './form/Suggestion';

const QUOTE_ROUTES = ['QuoteComparison', 'ClientForm'];

const FIELD_ORDER = [
  ...['name', 'taxId', 'birthDate', 'sex', 'phone', 'email'],
  ...['street', 'number', 'postalCode', 'complement', 'district', 'city', 'state', 'notes'],
];

function ClientForm({ source, quote }) {
  const { t, translateFieldError } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();

  function handleSaved({ id: clientId }) {
    showSuccess(t('clients.form.saved'));
    if (source.clientId) {
      navigation.goBack();
    } else if (quote) {
      const detailRoute = { name: 'ClientDetail', params: { clientId } };
      const nextRoute = getNextQuoteRoute({ clientId, quote, beneficiaryIndex: 0 });
      navigation.dispatch(replaceTopRoutes(QUOTE_ROUTES, detailRoute, nextRoute));
    } else {
      navigation.replace('ClientDetail', { clientId });
    }
  }

  const form = useClientForm(source, { onSaved: handleSaved });
  const { duplicateClient } = form;

  return (
    <FormLayout form={form} fieldLabels={buildFieldLabels(t, FIELD_ORDER)}>
      <SectionCard title={t('clients.sections.personal')}>
        <InputField name="name" autoCapitalize="words" />
        <InputField
          name="taxId"
          mask={taxIdMask}
          {...(duplicateClient && { error: translateFieldError(form.errors.taxId) })}
        />
        {duplicateClient && (
          <Suggestion
            icon="account-arrow-right-outline"
            title={t('clients.form.openDuplicate')}
            detail={duplicateClient.name}
            onPress={() => navigation.replace('ClientDetail', { clientId: duplicateClient.id })}
          />
        )}
        <BirthDateField quotedAge={quote?.ages[0]} defaultAge={35} />
        <ChoiceField
          name="sex"
          options={SEXES.map((value) => ({ value, label: t(`common.sex.${value}`) }))}
        />
      </SectionCard>
      <SectionCard title={t('clients.sections.contact')}>
        <PhoneField />
        <InputField name="email" isOptional keyboardType="email-address" autoCapitalize="none" />
      </SectionCard>
      <AddressSection previousClient={source.previousClient} />
      <SectionCard>
        <InputField name="notes" isOptional multiline />
      </SectionCard>
    </FormLayout>
  );
}

export function ClientFormScreen({ route }) {
  const { clientId, quote } = route.params ?? {};
  const { t } = useTranslation();
  const query = useClientFormSource(clientId);
  return (
    <>
      <AppBar
        title={clientId ? t('clients.form.editTitle') : t('common.actions.newClient')}
        subtitle={quote && describeQuoteStep(t, quote, 0)}
      />
      <QueryBoundary query={query}>
        {(source) => <ClientForm source={source} quote={quote} />}
      </QueryBoundary>
    </>
  );
}
