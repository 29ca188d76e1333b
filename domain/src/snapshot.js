import { calculateAge } from './dates.js';
import { quotePlan } from './pricing.js';
import { pickFields } from './records.js';

export const SNAPSHOT_FORMAT_VERSION = 1;

const SNAPSHOT_HOLDER_FIELDS = [
  'name',
  'taxId',
  'birthDate',
  'sex',
  'phone',
  'email',
  'street',
  'number',
  'complement',
  'district',
  'city',
  'state',
  'postalCode',
];

const SNAPSHOT_PLAN_FIELDS = [
  'id',
  'name',
  'operator',
  'operatorAnsNumber',
  'planAnsNumber',
  'coverage',
  'accommodation',
  'coPay',
  'waitingDays',
  'networkSize',
];

const SNAPSHOT_BAND_FIELDS = ['minAge', 'maxAge', 'monthlyCents'];

/**
 * Copies everything that a proposal or contract shows. A sale stores the result as a JSON string,
 * which is never re-serialized because `contentHash` covers its exact characters.
 *
 * @param {object[]} input.beneficiaries From `listBeneficiaries`, with ages on `pricingDate`.
 */
export function buildSnapshot({ sale, client, beneficiaries, catalog, pricingDate, language }) {
  const { planId, region } = sale;
  const quote = quotePlan({ catalog, planId, region, beneficiaries });
  if (quote === null || quote.monthlyTotalCents === null) {
    const ages = beneficiaries.map((beneficiary) => beneficiary.age).join(', ');
    throw new Error(`planId ${planId} has no price in region ${region} for ages ${ages}`);
  }
  return {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    language,
    holder: pickFields(client, SNAPSHOT_HOLDER_FIELDS),
    beneficiaries: quote.lines.map(({ beneficiary, band }) => ({
      ...beneficiary,
      ...pickFields(band, SNAPSHOT_BAND_FIELDS),
    })),
    plan: pickFields(quote.plan, SNAPSHOT_PLAN_FIELDS),
    region: { code: region, name: catalog.regions.find(({ code }) => code === region).name },
    bands: quote.bands
      .map((band) => pickFields(band, SNAPSHOT_BAND_FIELDS))
      .sort((first, second) => first.minAge - second.minAge),
    monthlyTotalCents: quote.monthlyTotalCents,
    catalogVersion: catalog.catalogVersion,
    pricingDate,
    startDate: sale.startDate,
    paymentDay: sale.paymentDay,
    terms: quote.plan.terms,
  };
}

/** Returns the fields of a sale record that repeat what `snapshot` says. */
export function summarizeSnapshot(snapshot) {
  return {
    planId: snapshot.plan.id,
    planName: snapshot.plan.name,
    region: snapshot.region.code,
    beneficiaryIds: snapshot.beneficiaries.map((beneficiary) => beneficiary.id),
    monthlyTotalCents: snapshot.monthlyTotalCents,
    startDate: snapshot.startDate,
    paymentDay: snapshot.paymentDay,
  };
}

/** Compares people, prices, dates and terms. A proposal that differs is regenerated first. */
export function hasSameContractContent(firstSnapshot, secondSnapshot) {
  const serializeContent = (snapshot) =>
    JSON.stringify({ ...snapshot, language: null, pricingDate: null, catalogVersion: null });
  return serializeContent(firstSnapshot) === serializeContent(secondSnapshot);
}

/**
 * Returns `quotePlan` for the snapshot's plan, region and beneficiaries on `catalog`.
 * Ages are recalculated on `pricingDate`, so that a wrong stored age cannot confirm a wrong total.
 */
export function quoteSnapshot(snapshot, catalog) {
  const { plan, region, pricingDate } = snapshot;
  const beneficiaries = snapshot.beneficiaries.map(({ birthDate }) => ({
    age: calculateAge(birthDate, pricingDate),
  }));
  return quotePlan({ catalog, planId: plan.id, region: region.code, beneficiaries });
}

/** Returns the snapshot's monthly total on `catalog` in cents, or null if it has no price. */
export function repriceSnapshot(snapshot, catalog) {
  return quoteSnapshot(snapshot, catalog)?.monthlyTotalCents ?? null;
}

/**
 * Returns the text whose SHA-256, in lower-case hexadecimal, is a sale's `contentHash`.
 *
 * @param {string} content.snapshot The stored JSON string.
 * @param {string} content.signature The PNG in base64.
 */
export function buildContentHashInput({ snapshot, signature, signedAt }) {
  return [snapshot, signature, signedAt].join('\n');
}

export function formatVerificationCode(contentHash) {
  return contentHash.slice(0, 12).toUpperCase().match(/.{4}/g).join('-');
}
