import { randomInt } from 'node:crypto';
import {
  buildContentHashInput,
  collectErrors,
  isSaleEditable,
  SALE_FIELDS,
  summarizeSnapshot,
  validateSale,
  validateSigning,
  validateSnapshot,
} from '@soleira/domain';
import { toOfficeDate } from '../../calendar.js';
import { ApiError, ConflictError } from '../../errors.js';
import { saveRecord } from '../../repositories/records.js';
import { insertSaleDocument, isProposalNoTaken } from '../../repositories/sales.js';
import { saveStatusChange } from '../sales.js';
import { hashSha256 } from '../tokens.js';
import { assertValid } from '../validation.js';
import { getCreatedAt, mergePayload } from './operations.js';
import { listReviewFlags } from './reviewFlags.js';

const PROPOSAL_NO_PATTERN = /^\d{4}-\d{8}$/;

function parseSnapshotJson(snapshotJson) {
  try {
    return JSON.parse(typeof snapshotJson === 'string' ? snapshotJson : '');
  } catch {
    throw new ApiError('invalid_payload', 'snapshot must be a string that contains JSON');
  }
}

export function parseSnapshot(snapshotJson) {
  const snapshot = parseSnapshotJson(snapshotJson);
  assertValid(validateSnapshot(snapshot));
  return snapshot;
}

/** Returns the validated signing fields of a sale record. */
function readSigning(user, payload) {
  const errors = validateSigning(payload);
  assertValid(collectErrors({ signature: errors.signature, signedAt: errors.signedAt }));
  const contentHash = hashSha256(buildContentHashInput(payload));
  if ((payload.contentHash ?? contentHash) !== contentHash) {
    throw new ApiError(
      'invalid_payload',
      'contentHash does not match snapshot, signature and signedAt',
    );
  }
  return { signedAt: payload.signedAt, contentHash, repName: user.name };
}

/** The digits are random because a counter would reissue numbers after a restore from backup. */
function assignProposalNo({ database, clock }, { isReplay, payload }) {
  const year = toOfficeDate(clock.getNow()).slice(0, 4);
  const keepsNumber =
    isReplay &&
    typeof payload.proposalNo === 'string' &&
    PROPOSAL_NO_PATTERN.test(payload.proposalNo);
  let proposalNo = keepsNumber ? payload.proposalNo : null;
  while (proposalNo === null || isProposalNoTaken(database, proposalNo)) {
    proposalNo = `${year}-${String(randomInt(10 ** 8)).padStart(8, '0')}`;
  }
  return proposalNo;
}

/** Accepts a signed sale over any version of a draft or proposal, and creates it if absent. */
export function submitSignedSale(context, user, target) {
  const { database, clock } = context;
  const { operation, existing, client, isInScope } = target;
  const { payload } = operation;
  const snapshot = parseSnapshot(payload.snapshot);
  // The snapshot is what the client signed, so it wins over the payload's copies of its fields.
  const values = { ...mergePayload(target, SALE_FIELDS), ...summarizeSnapshot(snapshot) };
  assertValid(validateSale(values));
  const signing = readSigning(user, payload);
  if (existing?.contentHash === signing.contentHash) return existing;
  if (existing && !isSaleEditable(existing.status)) throw new ConflictError(existing);

  if (client.deleted) {
    const updatedAt = clock.getNow().toISOString();
    saveRecord(database, 'client', { ...client, deleted: false, updatedAt });
  }
  const totalCents = payload.monthlyTotalCents ?? snapshot.monthlyTotalCents;
  const sale = saveStatusChange(context, user, {
    ...existing,
    ...values,
    ...signing,
    id: operation.entityId,
    clientId: client.id,
    ownerId: user.id,
    status: 'submitted',
    snapshot: null,
    proposalNo: assignProposalNo(context, operation),
    reviewFlags: listReviewFlags(database, { totalCents, snapshot, client, isInScope }),
    createdAt: getCreatedAt(clock, target),
  });
  insertSaleDocument(database, { ...payload, saleId: sale.id });
  return sale;
}
