import { useState } from 'react';

import { ListRow } from '@components/molecules/ListRow';
import { OptionSheet } from '@components/molecules/OptionSheet';
import { usePreferences } from '@context/PreferencesContext';
import { useAction } from '@hooks/useAction';
import { useTranslation } from '@hooks/useTranslation';

/** Shows the preference `name`, and opens a sheet with its `values`. */
export function PreferenceRow({ name, icon, values }) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const { runAction } = useAction((value) => updatePreferences({ [name]: value }));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`settings.${name}.title`);
  const getLabel = (value) => t(`settings.${name}.${value}`);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={getLabel(preferences[name])}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={values.map((value) => ({ value, label: getLabel(value) }))}
          value={preferences[name]}
          onSelect={runAction}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
