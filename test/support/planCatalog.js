import { buildCatalog, buildPlan, buildPriceBands } from '../../domain/test/builders';

const REGIONS = [
  { code: 'campinas', name: 'Campinas e região' },
  { code: 'jundiai', name: 'Jundiaí' },
];

const PRICE_FACTOR_BY_REGION = { campinas: 1, jundiai: 2 };

const PLANS = [
  { id: 'vida-plena', name: 'Vida Plena', priceFactor: 1 },
  { id: 'adulto', name: 'Adulto', priceFactor: 0.9, minAge: 19, regionCodes: ['campinas'] },
  { id: 'familia', name: 'Família Mais', priceFactor: 1.5, coPay: false, networkSize: 1250 },
  { id: 'leve', name: 'Vida Leve', priceFactor: 0.8, accommodation: 'ward', waitingDays: 180 },
  {
    id: 'consulta',
    name: 'Consulta',
    priceFactor: 0.5,
    coverage: 'outpatient',
    accommodation: null,
  },
];

function buildPlanEntry({ priceFactor, minAge = 0, ...fields }) {
  const plan = buildPlan({ regionCodes: REGIONS.map(({ code }) => code), ...fields });
  const bands = plan.regionCodes
    .flatMap((region) => buildPriceBands({ planId: plan.id, region }))
    .filter((band) => band.minAge >= minAge)
    .map((band) => ({
      ...band,
      monthlyCents: Math.round(
        band.monthlyCents * priceFactor * PRICE_FACTOR_BY_REGION[band.region],
      ),
    }));
  return { plan, bands };
}

/**
 * Returns five plans. For ages 38 and 7 in Campinas, Consulta costs R$ 160, Vida Leve R$ 256, Vida
 * Plena R$ 320 and Família Mais R$ 480; Jundiaí costs twice that. Adulto is sold only in Campinas,
 * from age 19.
 *
 * @param {object} [overridesByPlanId] Plan fields, `priceFactor` or `minAge`.
 */
export function buildPlanCatalog(overridesByPlanId = {}) {
  const entries = PLANS.map((plan) => buildPlanEntry({ ...plan, ...overridesByPlanId[plan.id] }));
  return buildCatalog({
    regions: REGIONS,
    plans: entries.map(({ plan }) => plan),
    priceBands: entries.flatMap(({ bands }) => bands),
  });
}
