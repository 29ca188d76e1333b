import { useServices } from '@context/ServicesContext';

import { useAction } from './useAction';
import { usePermission } from './usePermission';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** `captureGeotag` asks for the permission if needed, and passes `{ lat, lng }` to `onCaptured`. */
export function useGeotag({ onCaptured }) {
  const { location } = useServices();
  const { permission, requestPermission } = usePermission(location);
  const { showErrorMessage } = useToast();
  const { t } = useTranslation();
  const { runAction, isRunning } = useAction(async () => {
    if ((await requestPermission()) === 'granted') onCaptured(await location.getCoordinates());
  });
  return {
    isAvailable: permission !== null && permission !== 'denied',
    isLocating: isRunning,
    captureGeotag: () =>
      runAction(null, { onError: () => showErrorMessage(t('clients.geotag.unavailable')) }),
  };
}
