import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import {
  applyMask,
  formatAmount,
  formatPhone,
  formatPostalCode,
  formatTaxId,
  formatVerificationCode,
} from '@soleira/domain';
import { stringify } from 'csv-stringify/sync';
import { toOfficeDate } from '../../calendar.js';
import { listSignedSales } from '../../repositories/backOffice/sales.js';

// Sync requests wait while a batch is formatted.
const BATCH_SIZE = 20;

// Excel with Brazilian regional settings splits on semicolons, and needs a BOM to detect UTF-8.
const CSV_OPTIONS = {
  delimiter: ';',
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[,\r\n]/,
};

function formatDate(calendarDate) {
  return calendarDate.split('-').reverse().join('/');
}

// Excel reads bare digits as a number and drops leading zeros, so every identifier has a mask or a
// prefix.
function formatAnsNumber(ansNumber) {
  return ansNumber && `ANS ${ansNumber}`;
}

function formatPhoneAsText(digits) {
  return digits.length > 11 ? applyMask(digits, '#### ####-#######') : formatPhone(digits);
}

const CELL_FORMATTERS = {
  proposalNo: ({ sale }) => sale.proposalNo,
  status: ({ sale, t }) => t(`saleStatuses.${sale.status}`),
  signedDate: ({ signedDate }) => formatDate(signedDate),
  operator: ({ plan }) => plan.operator,
  operatorAnsNumber: ({ plan }) => formatAnsNumber(plan.operatorAnsNumber),
  plan: ({ plan }) => plan.name,
  planAnsNumber: ({ plan }) => formatAnsNumber(plan.planAnsNumber),
  region: ({ region }) => region.name,
  startDate: ({ startDate }) => formatDate(startDate),
  paymentDay: ({ paymentDay }) => paymentDay,
  name: ({ beneficiary }) => beneficiary.name,
  taxId: ({ beneficiary }) => formatTaxId(beneficiary.taxId ?? ''),
  birthDate: ({ beneficiary }) => formatDate(beneficiary.birthDate),
  age: ({ beneficiary }) => beneficiary.age,
  relationship: ({ beneficiary, t }) => t(`relationships.${beneficiary.relationship}`),
  monthlyPrice: ({ beneficiary }) => formatAmount(beneficiary.monthlyCents),
  holderName: ({ holder }) => holder.name,
  holderTaxId: ({ holder }) => formatTaxId(holder.taxId),
  holderSex: ({ holder, t }) => t(`sexes.${holder.sex}`),
  phone: ({ holder }) => formatPhoneAsText(holder.phone),
  email: ({ holder }) => holder.email,
  // In a cell of its own, Excel would turn a street number such as 12/3 into a date.
  address: ({ holder }) =>
    [holder.street, holder.number, holder.complement].filter(Boolean).join(', '),
  district: ({ holder }) => holder.district,
  city: ({ holder }) => holder.city,
  state: ({ holder }) => holder.state,
  postalCode: ({ holder }) => formatPostalCode(holder.postalCode),
  rep: ({ sale }) => sale.repName,
  verificationCode: ({ sale }) => formatVerificationCode(sale.contentHash),
};

/** Rows come from the signed snapshot, so later edits to the client do not change them. */
function buildRows(sale, t) {
  const snapshot = JSON.parse(sale.snapshot);
  const signedDate = toOfficeDate(sale.signedAt);
  return snapshot.beneficiaries.map((beneficiary) => {
    // `snapshot` comes from a phone, so its properties must not override the others.
    const source = { ...snapshot, sale, signedDate, beneficiary, t };
    return Object.values(CELL_FORMATTERS).map((formatCell) => formatCell(source));
  });
}

async function* generateCsv(database, filters, t) {
  const header = Object.keys(CELL_FORMATTERS).map((column) => t(`salesExport.columns.${column}`));
  yield stringify([header], { ...CSV_OPTIONS, bom: true });
  let sales = listSignedSales(database, filters, { limit: BATCH_SIZE });
  while (sales.length > 0) {
    yield stringify(
      sales.flatMap((sale) => buildRows(sale, t)),
      CSV_OPTIONS,
    );
    // A fast reader applies no backpressure, so sync requests need an explicit turn.
    await setImmediate();
    sales = listSignedSales(database, filters, { limit: BATCH_SIZE, lastSale: sales.at(-1) });
  }
}

/** Streams to `output` one row for each beneficiary of the signed sales that match `filters`. */
export function writeSalesCsv(database, { filters, t, output }) {
  return pipeline(generateCsv(database, filters, t), output);
}
