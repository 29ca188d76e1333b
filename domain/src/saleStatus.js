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

/** Statuses of a sale that has a signature. Such a sale prevents the deletion of its client. */
export const SIGNED_STATUSES = ['signed', 'submitted', 'approved', 'rejected'];

/** Statuses that count towards "closed this month". */
export const CLOSED_STATUSES = ['signed', 'submitted', 'approved'];

export function canTransition(fromStatus, toStatus) {
  return NEXT_STATUSES[fromStatus].includes(toStatus);
}

export function isSaleEditable(status) {
  return status === 'draft' || status === 'proposal';
}
