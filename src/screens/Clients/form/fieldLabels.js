export function buildFieldLabels(t, fields) {
  return Object.fromEntries(fields.map((field) => [field, t(`common.fields.${field}`)]));
}
