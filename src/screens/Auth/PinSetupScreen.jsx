import { useState } from 'react';

import { useSessionController } from '@context/SessionContext';
import { useBiometrics } from '@hooks/useBiometrics';
import { useTranslation } from '@hooks/useTranslation';

import { BiometricsOffer } from './BiometricsOffer';
import { NewPinPrompt } from './NewPinPrompt';

export function PinSetupScreen() {
  const { t } = useTranslation();
  const { finishPinSetup } = useSessionController();
  const { isAvailable, isEnabled } = useBiometrics();
  const [isOfferVisible, setIsOfferVisible] = useState(false);

  if (isOfferVisible) return <BiometricsOffer onDone={finishPinSetup} />;
  return (
    <NewPinPrompt
      title={t('auth.pin.createTitle')}
      onSaved={isAvailable && !isEnabled ? () => setIsOfferVisible(true) : finishPinSetup}
    />
  );
}
