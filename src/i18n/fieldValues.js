import { formatPhone, formatPostalCode, formatTaxId } from '@soleira/domain';

const FORMATTERS = {
  taxId: formatTaxId,
  phone: formatPhone,
  postalCode: formatPostalCode,
  birthDate: (calendarDate) => calendarDate.split('-').reverse().join('/'),
  sex: (sex, t) => t(`common.sex.${sex}`),
  relationship: (relationship, t) => t(`common.relationship.${relationship}`),
};

function formatGeotag({ lat, lng }) {
  return Number.isFinite(lat) && Number.isFinite(lng) ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : '';
}

/** Returns a field of a client or dependent as the user reads it, or '' if it is blank. */
export function describeField(t, record, field) {
  if (field === 'geotag') return formatGeotag(record);
  const value = record[field];
  if (!value) return '';
  return FORMATTERS[field]?.(value, t) ?? value;
}

/** Describes `fields` in two versions of a record. `lat` and `lng` become one `geotag`. */
export function listFieldDifferences(t, fields, localRecord, serverRecord) {
  const displayedFields = fields.map((field) =>
    ['lat', 'lng'].includes(field) ? 'geotag' : field,
  );
  return [...new Set(displayedFields)].map((field) => ({
    field,
    label: t(`common.fields.${field}`),
    localText: describeField(t, localRecord, field),
    serverText: describeField(t, serverRecord, field),
  }));
}
