import { findUserById } from '../../repositories/users.js';

function describeExportFilters({ filters }, { t, formatDate }) {
  const formatters = {
    status: (status) => t(`saleStatuses.${status}`),
    from: formatDate,
    to: formatDate,
  };
  const descriptions = Object.entries(filters)
    .filter(([, value]) => value)
    .map(([name, value]) =>
      t(`audit.exportFilters.${name}`, { value: formatters[name]?.(value) ?? value }),
    );
  return descriptions.join(' · ') || t('audit.exportFilters.none');
}

function describeReassignment({ formerOwnerId, newOwnerId }, { t, database }) {
  const getUserName = (userId) => findUserById(database, userId).name;
  return t('audit.reassignment', { from: getUserName(formerOwnerId), to: getUserName(newOwnerId) });
}

function describeClientFields({ fields }, { t }) {
  return fields.map((field) => t(`clientFields.${field}`)).join(' · ');
}

function describeNewUser({ role, email }, { t }) {
  return `${t(`roles.${role}`)} · ${email}`;
}

function describeUserChanges({ changes }, { t }) {
  const describeChange = ({ field, from, to }) => {
    const formatValue = (value) =>
      field === 'role' ? t(`roles.${value}`) : (value ?? t('users.noTeam'));
    return `${t(`userFields.${field}`)}: ${formatValue(from)} → ${formatValue(to)}`;
  };
  return changes.map(describeChange).join(' · ');
}

function describeChangeCount({ changeCount }, { t }) {
  return t('audit.changeCount', { count: changeCount });
}

function describePlanCount({ planCount }, { t }) {
  return t('audit.planCount', { count: planCount });
}

/** Each action's label and sentence are under `audit.actions` in the language files. */
const PRESENTATIONS = {
  sale_approved: { icon: 'check', tone: 'success' },
  sale_rejected: { icon: 'close', tone: 'error', getDetail: ({ rejectReason }) => rejectReason },
  sales_exported: { icon: 'tray-arrow-down', getDetail: describeExportFilters },
  client_updated: { icon: 'pencil-outline', getDetail: describeClientFields },
  client_reassigned: { icon: 'swap-horizontal', getDetail: describeReassignment },
  catalog_published: { icon: 'book-open-outline', tone: 'primary', getDetail: describePlanCount },
  catalog_imported: { icon: 'tray-arrow-up', getDetail: describeChangeCount },
  catalog_exported: { icon: 'tray-arrow-down' },
  catalog_draft_discarded: { icon: 'undo', getDetail: describeChangeCount },
  default_terms_changed: { icon: 'text-box-edit-outline' },
  user_created: { icon: 'account-plus-outline', getDetail: describeNewUser },
  user_invited: { icon: 'email-outline', getDetail: ({ email }) => email },
  user_updated: { icon: 'account-edit-outline', getDetail: describeUserChanges },
  user_deactivated: { icon: 'account-off-outline', tone: 'warning' },
  user_reactivated: { icon: 'account-check-outline' },
  password_changed: { icon: 'key-outline' },
  team_created: { icon: 'sitemap-outline' },
  team_renamed: { icon: 'sitemap-outline' },
  team_deleted: { icon: 'sitemap-outline', tone: 'warning' },
};

export const AUDIT_ACTIONS = Object.keys(PRESENTATIONS);

function findSubjectUrl({ saleId, clientId, catalogVersion, userId }) {
  if (saleId) return `/admin/sales/${saleId}`;
  if (clientId) return `/admin/clients/${clientId}`;
  if (catalogVersion) return `/admin/catalog/versions/${catalogVersion}`;
  return userId ? `/admin/users/${userId}` : null;
}

/** @param {object} helpers The page's translator and formatters, and the database. */
export function describeAuditEntry({ at, action, details, actorName }, helpers) {
  const { t } = helpers;
  const { icon, tone = 'neutral', getDetail } = PRESENTATIONS[action];
  return {
    at,
    icon,
    tone,
    actorName: actorName ?? t('common.commandLine'),
    sentence: t(`audit.actions.${action}.sentence`, details),
    detail: getDetail?.(details, helpers),
    href: findSubjectUrl(details),
  };
}
