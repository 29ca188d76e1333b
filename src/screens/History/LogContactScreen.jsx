import { useNavigation } from '@react-navigation/native';
import { CONTACT_TYPES } from '@soleira/domain';

import { FormLayout } from '@components/forms/FormLayout';
import { InputField } from '@components/forms/InputField';
import { AppBar } from '@components/molecules/AppBar';
import { Notice } from '@components/molecules/Notice';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { SectionCard } from '@components/molecules/SectionCard';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { useContactForm, useContactFormSource } from '@hooks/forms/useContactForm';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

import { FollowUpField } from './FollowUpField';
import { OutcomeField } from './OutcomeField';

function ContactForm({ source }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { formatDateTime } = useDateFormatters();
  const form = useContactForm(source, {
    onSaved() {
      showSuccess(t('history.saved'));
      navigation.goBack();
    },
  });
  const fieldLabels = {
    outcome: t('history.outcomeOrNote'),
    followUpAt: t('history.followUp.title'),
    text: t('history.note'),
  };

  return (
    <FormLayout form={form} fieldLabels={fieldLabels}>
      <SegmentedControl
        label={t('history.type')}
        options={CONTACT_TYPES.map((value) => ({ value, label: t(`common.contactType.${value}`) }))}
        value={form.formik.values.type}
        onChange={(type) => form.formik.setFieldValue('type', type)}
      />
      <SectionCard title={t('history.outcome')}>
        <OutcomeField />
      </SectionCard>
      <SectionCard title={t('common.optionalField', { label: fieldLabels.followUpAt })}>
        <FollowUpField canRemind={form.canRemind} />
      </SectionCard>
      <SectionCard>
        <InputField name="text" multiline />
      </SectionCard>
      {source.openFollowUp && (
        <Notice
          icon="calendar-check-outline"
          message={t('history.followUp.completesOpen', {
            time: formatDateTime(source.openFollowUp.followUpAt),
          })}
        />
      )}
    </FormLayout>
  );
}

export function LogContactScreen({ route }) {
  const { t } = useTranslation();
  const query = useContactFormSource(route.params);
  return (
    <>
      <AppBar title={t('history.logContact')} subtitle={query.data?.clientName} />
      <QueryBoundary query={query}>{(source) => <ContactForm source={source} />}</QueryBoundary>
    </>
  );
}
