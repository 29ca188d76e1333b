// Valid records for the domain, server and app tests. Each builder takes the fields to override.
import { createHash, randomUUID } from 'node:crypto';

import {
  buildContentHashInput,
  buildSnapshot,
  getBirthday,
  listBeneficiaries,
  OPEN_ENDED_MAX_AGE,
} from '../src/index.js';

/** The date on which the builders' ages and prices hold. */
export const TODAY = '2027-01-19';

/** A drawn signature, 450 by 160 pixels. */
export const SIGNATURE_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAcIAAACgAQAAAAC3KFENAAAEEElEQVR42u3YzY7TMBAA4AlBhAOSOXJA+DU4IPm1OJGgrpQb+0opPfQ1XO0LeG8+WA6ecTfpdj114moRSO1Kq/74i8e/kxjG0hfc5E3e5E3e5P8jjSqVWpbKQZTKrljWpdI3fakUpdLJUmnVPl1Eq5xsGdnJjDSchKwc09K/yUnNSSEy8sBIJ3Nyy0ircnLHyvuM3DDStDnZM1KPrycFI7cLZHrG74rlJie9ZEr0xbLJSsWUEDnprpHJ+cm2YpZtqbTXyOTa51pxIsdSaTCu1PJsr5AyK1WZfOQkE8updElpsvLwGjKTkR6wLxIvrhV5ecjK3TUyWeABV1FGGkbajNwzcrdAPnJyzMkDI01G9ozcL5APjHzMyh0jDxl5f4XsGbkrlP0C2TByk5WCkX2hvM9LZtPgrrhO2iopHSPpipbKaWiTUl2QGvDXDlRK2nNp5HzFjm6PwcikbOP9xHwXXs9XBBuMr11SGpTm5CkEYLqirzFmL3xa0rMZ9cGANbuKfuvxik5gWgo1ipTU9JH6ALD3ndAtSbqvJqnSEheTr7BVMU6rqIW9pvcoLSO3eO0Ge9I1Q4uJk3p1v52S6PP0PUtcElZi+rES22bGU+nleRKeZU8PzFjaKNtOSWy/mdLv8yQ8y4bu2Um2bpa7hqSTTzW/lILuvFFqSiXH9HeU2Fuh5Sn5S1DiwjgPo5vb+VuQNCRtat7eSZLmXNITvx1xbJ0yqbVypyhxmSl9mZiK6OnTtgPdjumUHKLUk7Qt1UCFrfpJM2lIrWwc/GC2sWaUapZO1fRU+POC3FBr44zT0/fuM/awf1cnZUzQ9SSd3NIqRenf07SDJiWp2INvaFS3FBtt0bR4fHxifnbKMUlqwsEJunnaTLH5t2Ti1jWolKQNUdNGY340U2zug5iLQapOH7fFOHrfxBSb+UKeYraQ2m8dvYnbkP0kp9g0jYem+od3kJi39mM7beKxhngC0YW/8P8z4NeyO4n3SZqvFE8dI6eRwHp8hVWHHR7qsOeGmJoXUn+nmd3MbTbYqvCFbnDnHQBQJWRHS09TtJaa04kQ9CDCJwif8X9Lyf9cVjQHurjd4pVDY4fKBhx2QqBOksksGFyNYeIpmoevAXRViJeGYQBxIX9agZPI1KbCq4cNG0JxDyCyJ0th5YdF0QkHNY6djq0ykD+TCitCNzaU7gBi27IHcTDNIEutCm2rV5yDeSztYj16IXySgvpw/dmbh7bwFNarsVD+nTNjC8dpuFLikimQDuJrrdRHt7Kd/sialT1kjq5d2bdHVq8cFXt0auV4DpFVK2fC80FYLs8HYaFMDMIimRyEBZIZhJzkB+Gy7C4MwgWZGQRWZgfhshQlu4mGtfsfTIcc//Ded5M3eZMrX38APcwxP0q3W0YAAAAASUVORK5CYII=';

const BAND_ROWS = [
  [0, 18, 10000],
  [19, 23, 15000],
  [24, 28, 18000],
  [29, 33, 20000],
  [34, 38, 22000],
  [39, 43, 25000],
  [44, 48, 30000],
  [49, 53, 36000],
  [54, 58, 45000],
  [59, OPEN_ENDED_MAX_AGE, 60000],
];

function appendCheckDigit(digits) {
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (digits.length + 1 - index),
    0,
  );
  return `${digits}${((weightedSum * 10) % 11) % 10}`;
}

/** Returns a valid CPF that is distinct for each `sequenceNumber` from 0 to 10,000,000. */
export function buildTaxId(sequenceNumber) {
  return appendCheckDigit(appendCheckDigit(String(100_000_000 + sequenceNumber)));
}

/** Returns the birth date of someone who is `age` on `TODAY`, with no birthday within 90 days. */
export function buildBirthDate(age) {
  return getBirthday('2026-08-15', -age);
}

/** The client is 38 on `TODAY`. */
export function buildClient(overrides) {
  return {
    id: randomUUID(),
    name: 'Marina Albuquerque',
    taxId: '52998224725',
    birthDate: buildBirthDate(38),
    sex: 'female',
    phone: '19900000142',
    email: 'marina@example.com',
    street: 'Rua das Acácias',
    number: '120',
    complement: null,
    district: 'Cambuí',
    city: 'Campinas',
    state: 'SP',
    postalCode: '13025000',
    lat: null,
    lng: null,
    notes: null,
    ...overrides,
  };
}

/** The dependent is 7 on `TODAY`. */
export function buildDependent(overrides) {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    name: 'Davi Albuquerque',
    birthDate: buildBirthDate(7),
    relationship: 'child',
    taxId: null,
    ...overrides,
  };
}

export function buildPlan(overrides) {
  return {
    id: 'vida-plena',
    name: 'Vida Plena',
    operator: 'Jequitibá Saúde',
    operatorAnsNumber: '000001',
    planAnsNumber: '000.001/27-1',
    coverage: 'full',
    accommodation: 'private',
    coPay: true,
    regionCodes: ['campinas'],
    waitingDays: 90,
    networkSize: 680,
    active: true,
    terms: 'A cobertura segue o rol da ANS.\n\nO reajuste anual ocorre no aniversário do contrato.',
    ...overrides,
  };
}

/** Returns the ten ANS bands, from R$ 100,00 for 0–18 to R$ 600,00 for 59+. */
export function buildPriceBands({ planId = 'vida-plena', region = 'campinas' } = {}) {
  return BAND_ROWS.map(([minAge, maxAge, monthlyCents]) => ({
    planId,
    region,
    minAge,
    maxAge,
    monthlyCents,
  }));
}

/** Unless `priceBands` is given, each plan has `buildPriceBands` in each of its regions. */
export function buildCatalog({ plans = [buildPlan()], ...overrides } = {}) {
  return {
    catalogVersion: 1_800_000_000,
    regions: [{ code: 'campinas', name: 'Campinas e região' }],
    plans,
    priceBands: plans.flatMap((plan) =>
      plan.regionCodes.flatMap((region) => buildPriceBands({ planId: plan.id, region })),
    ),
    ...overrides,
  };
}

/** Returns a draft for one beneficiary aged 38 on the plan of `buildCatalog`. */
export function buildSale({ clientId = randomUUID(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    clientId,
    simulationId: null,
    previousSaleId: null,
    planId: 'vida-plena',
    planName: 'Vida Plena',
    region: 'campinas',
    beneficiaryIds: [clientId],
    monthlyTotalCents: 22000,
    startDate: '2027-02-01',
    paymentDay: 10,
    status: 'draft',
    ...overrides,
  };
}

/** Returns the parsed snapshot of `sale` for `client` and all of `dependents`. */
export function buildSaleSnapshot({
  client = buildClient(),
  dependents = [],
  catalog = buildCatalog(),
  sale = buildSale({ planId: catalog.plans[0].id, region: catalog.plans[0].regionCodes[0] }),
  pricingDate = TODAY,
  language = 'en',
} = {}) {
  const beneficiaries = listBeneficiaries({ client, dependents, today: pricingDate });
  return buildSnapshot({ sale, client, beneficiaries, catalog, pricingDate, language });
}

/** Returns signing data whose `contentHash` covers `snapshot`, the stored JSON string. */
export function buildSigning({
  snapshot = JSON.stringify(buildSaleSnapshot()),
  signature = SIGNATURE_PNG_BASE64,
  signedAt = `${TODAY}T18:14:00.000Z`,
  ...overrides
} = {}) {
  const hashInput = buildContentHashInput({ snapshot, signature, signedAt });
  const contentHash = createHash('sha256').update(hashInput).digest('hex');
  return { signature, signedAt, repName: 'Renata Campos', contentHash, ...overrides };
}
