import { useFormikContext } from 'formik';

import { Button } from '@components/atoms/Button';
import { RemovableValue } from '@components/forms/RemovableValue';
import { useGeotag } from '@hooks/useGeotag';
import { useTranslation } from '@hooks/useTranslation';
import { describeField } from '@i18n/fieldValues';

export function GeotagField() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  // A position can take many seconds, during which the user keeps typing.
  const setGeotag = (geotag) => setValues((latestValues) => ({ ...latestValues, ...geotag }));
  const { isAvailable, isLocating, captureGeotag } = useGeotag({ onCaptured: setGeotag });
  const coordinatesText = describeField(t, values, 'geotag');

  if (coordinatesText) {
    return (
      <RemovableValue
        icon="map-marker-check-outline"
        title={t('clients.geotag.saved')}
        detail={coordinatesText}
        removeLabel={t('clients.geotag.remove')}
        onRemove={() => setGeotag({ lat: '', lng: '' })}
      />
    );
  }
  if (!isAvailable) return null;
  return (
    <Button
      variant="outlined"
      icon="crosshairs-gps"
      label={t('clients.geotag.capture')}
      isLoading={isLocating}
      onPress={captureGeotag}
    />
  );
}
