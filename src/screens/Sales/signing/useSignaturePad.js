import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useConfirmation } from '@context/ConfirmationContext';
import { useServices } from '@context/ServicesContext';
import { useSignSale } from '@hooks/useProposal';
import { useTranslation } from '@hooks/useTranslation';
import { replaceTopRoutes } from '@screens/stackActions';

import { isSignature } from './signatureStrokes';

const SALE_FLOW_ROUTES = [
  'Simulation',
  'Comparison',
  'SaleDetail',
  'Proposal',
  'Terms',
  'Signature',
];

function getFailureReason({ code, details }) {
  if (details?.fieldErrors?.signature === 'signature_too_large') return 'tooLarge';
  if (code === 'sale_read_only') return 'alreadySigned';
  return code === 'signature_blank' ? 'notCaptured' : 'notSaved';
}

/**
 * The pad's state. The strokes remain until the sale is saved or the user discards them.
 *
 * @param {(hasInk: boolean) => void} onInkChange Must keep its identity between renders.
 */
export function useSignaturePad(sale, onInkChange) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const { runAction: signSale, isRunning } = useSignSale();
  const canvasRef = useRef(null);
  const [canvasKey, setCanvasKey] = useState(0);
  const [strokeExtents, setStrokeExtents] = useState([]);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSigned, setIsSigned] = useState(false);
  const hasStrokes = strokeExtents.length > 0;

  usePreventRemove(hasStrokes && !isSigned, async ({ data }) => {
    if (isRunning) return;
    const isConfirmed = await askConfirmation({
      title: t('sales.signature.discard.title'),
      message: t('sales.signature.discard.message'),
      confirmLabel: t('common.actions.discard'),
      cancelLabel: t('sales.signature.discard.keep'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Navigates after the render in which `isSigned` disables usePreventRemove.
  useEffect(() => {
    if (!isSigned) return;
    haptics.notifySuccess();
    const signedRoute = { name: 'SaleSigned', params: { saleId: sale.id } };
    navigation.dispatch(replaceTopRoutes(SALE_FLOW_ROUTES, signedRoute));
  }, [isSigned, haptics, navigation, sale.id]);

  const addStroke = useCallback(
    (extent) => {
      setStrokeExtents((extents) => [...extents, extent]);
      setErrorMessage(null);
      onInkChange(true);
    },
    [onInkChange],
  );

  function clearInk() {
    setCanvasKey((key) => key + 1);
    setStrokeExtents([]);
    setErrorMessage(null);
    onInkChange(false);
  }

  /** The message goes beside the buttons, because a toast would cover the drawing area. */
  function showFailure(reason) {
    const message = t(`sales.signature.errors.${reason}`);
    setErrorMessage(message);
    haptics.notifyError();
    AccessibilityInfo.announceForAccessibility(message);
  }

  function submitSignature() {
    if (!isSignature(strokeExtents)) return showFailure(hasStrokes ? 'tooShort' : 'required');
    return signSale(
      { sale, canvasRef },
      {
        onSuccess: () => setIsSigned(true),
        onError: (error) => showFailure(getFailureReason(error)),
      },
    );
  }

  const isSaving = isRunning || isSigned;
  return { canvasRef, canvasKey, errorMessage, isSaving, addStroke, clearInk, submitSignature };
}
