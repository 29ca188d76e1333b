import { formatAddress } from '@soleira/domain';
import { StyleSheet } from 'react-native';

import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useServices } from '@context/ServicesContext';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTeamMembers } from '@hooks/useTeamMembers';
import { useTranslation } from '@hooks/useTranslation';
import { describeField } from '@i18n/fieldValues';

export function ClientFields({ client }) {
  const { t } = useTranslation();
  const { GeotagMap } = useServices();
  const { formatDate } = useDateFormatters();
  const { data: members = [] } = useTeamMembers();
  const owner = members.find((member) => member.id === client.ownerId);

  function renderField(field, icon) {
    const text = describeField(t, client, field);
    return text ? <ListRow icon={icon} label={t(`common.fields.${field}`)} title={text} /> : null;
  }

  return (
    <>
      <SectionCard isList>
        {renderField('name', 'account-outline')}
        {renderField('taxId', 'card-account-details-outline')}
        {renderField('birthDate', 'cake-variant-outline')}
        {renderField('sex', 'gender-male-female')}
        {renderField('phone', 'phone-outline')}
        {renderField('email', 'email-outline')}
      </SectionCard>
      <SectionCard isList>
        <ListRow
          icon="home-outline"
          label={t('clients.sections.address')}
          title={formatAddress(client)}
        />
        {GeotagMap && client.lat !== null ? (
          <GeotagMap
            lat={client.lat}
            lng={client.lng}
            accessibilityLabel={t('clients.geotag.map')}
            style={styles.map}
          />
        ) : (
          renderField('geotag', 'map-marker-outline')
        )}
      </SectionCard>
      <SectionCard isList>
        {renderField('notes', 'note-text-outline')}
        {owner && (
          <ListRow
            icon="account-tie-outline"
            label={t('common.fields.ownerId')}
            title={owner.name}
          />
        )}
        <ListRow
          icon="calendar-outline"
          label={t('clients.detail.registeredOn')}
          title={formatDate(client.createdAt)}
        />
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 180 } });
