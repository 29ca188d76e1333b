import { useFormikContext } from 'formik';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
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
      <Card isPadded={false}>
        <ListRow
          leading={<Icon name="map-marker-check" color="success" />}
          title={t('clients.geotag.saved')}
          subtitle={coordinatesText}
          trailing={
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t('clients.geotag.remove')}
              onPress={() => setGeotag({ lat: '', lng: '' })}
            />
          }
        />
      </Card>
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
