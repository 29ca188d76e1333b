import { FormikProvider, setNestedObjectValues } from 'formik';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '@components/molecules/ScrollContent';
import { spacing } from '@themes/metrics';

import { ConcurrentEditSheet } from './ConcurrentEditSheet';
import { FieldSequenceContext } from './FieldSequenceContext';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { SaveBar } from './SaveBar';

// Keeps the previous field visible above the one that is scrolled to.
const SCROLL_MARGIN = 96;

/**
 * The body and Save bar of a form.
 *
 * @param {object} props.form The result of `useDraftForm`.
 * @param {Record<string, string>} props.fieldLabels By field name, in the return key's order.
 */
export function FormLayout({ form, fieldLabels, children }) {
  const { formik, errors } = form;
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const fieldHandles = useRef({});
  const invalidFields = Object.entries(fieldLabels)
    .filter(([name]) => errors[name])
    .map(([name, label]) => ({ name, label, isBlank: !formik.values[name]?.trim() }));

  const fieldSequence = {
    fieldLabels,
    registerField(name, handle) {
      fieldHandles.current[name] = handle;
    },
    focusField: (name) => fieldHandles.current[name]?.focus(),
    scrollToView: (view) =>
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
      ),
  };

  function revealErrors(fieldName) {
    formik.setTouched({ ...formik.touched, ...setNestedObjectValues(errors, true) });
    fieldSequence.focusField(fieldName);
  }

  return (
    <FormikProvider value={formik}>
      <ScrollContent ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {form.isRestored && <RestoredDraftNotice onDiscard={form.discardRestoredDraft} />}
          <FieldSequenceContext value={fieldSequence}>{children}</FieldSequenceContext>
        </View>
      </ScrollContent>
      <SaveBar
        invalidFields={invalidFields}
        isSaving={form.isSaving}
        onRevealErrors={revealErrors}
        onSave={formik.submitForm}
      />
      {form.concurrentEdit && (
        <ConcurrentEditSheet typedValues={formik.values} concurrentEdit={form.concurrentEdit} />
      )}
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
