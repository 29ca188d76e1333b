import { validateDecision } from '@soleira/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@components/atoms/Button';
import { BottomSheet } from '@components/molecules/BottomSheet';
import { TextField } from '@components/molecules/TextField';
import { useDecideSale } from '@hooks/useSales';
import { useToast } from '@hooks/useToast';
import { useTranslation } from '@hooks/useTranslation';

/** A portal renders one step late, so a value from outside it would drop keystrokes. */
function ReasonField({ initialReason, error, onChange }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(initialReason);

  function changeReason(text) {
    setReason(text);
    onChange(text);
  }

  return (
    <TextField
      label={t('sales.detail.rejectReason')}
      hint={t('sales.review.reasonHint')}
      error={error}
      value={reason}
      onChangeText={changeReason}
      multiline
      autoFocus
    />
  );
}

/** The parent holds `reason`, so that closing the sheet does not lose the text. */
export function RejectSheet({ saleId, reason, onChangeReason, onClose }) {
  const { t, translateError, translateFieldError } = useTranslation();
  const { showSuccess } = useToast();
  const { runAction: decideSale, isRunning } = useDecideSale();
  const [errorMessage, setErrorMessage] = useState(null);

  function changeReason(text) {
    setErrorMessage(null);
    onChangeReason(text);
  }

  function rejectSale() {
    const decision = { saleId, decision: 'reject', reason };
    const reasonError = validateDecision(decision).reason;
    if (reasonError === 'required') return setErrorMessage(translateError('reason_required'));
    if (reasonError) return setErrorMessage(translateFieldError(reasonError));
    // The keyboard would cover the toast that reports the result.
    Keyboard.dismiss();
    return decideSale(decision, {
      onSuccess: () => showSuccess(t('common.statusChange.rejected')),
    });
  }

  return (
    <BottomSheet title={t('sales.review.rejectTitle')} onClose={onClose}>
      <ReasonField initialReason={reason} error={errorMessage} onChange={changeReason} />
      <Button
        isDestructive
        label={t('sales.review.confirmReject')}
        isLoading={isRunning}
        onPress={rejectSale}
      />
    </BottomSheet>
  );
}
