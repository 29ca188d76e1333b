const NEXT_STATUSES = {
  draft: ['proposal', 'cancelled'],
  proposal: ['signed', 'cancelled'],
  signed: ['submitted'],
  submitted: ['approved', 'rejected'],
  approved: [],
  rejected: [],
  cancelled: [],
};

export const SALE_STATUSES = Object.keys(NEXT_STATUSES);

/** Statuses that count towards "closed this month". */
export const CLOSED_STATUSES = ['signed', 'submitted', 'approved'];

export function canTransition(fromStatus, toStatus) {
  return NEXT_STATUSES[fromStatus].includes(toStatus);
}

export function isSaleEditable(status) {
  return status === 'draft' || status === 'proposal';
}
