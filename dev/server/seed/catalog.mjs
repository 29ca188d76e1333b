import { OPEN_ENDED_MAX_AGE } from '@soleira/domain';

const REGIONS = [
  { code: 'campinas', name: 'Campinas', priceFactor: 1 },
  { code: 'jundiai', name: 'Jundiaí', priceFactor: 1.06 },
  { code: 'sorocaba', name: 'Sorocaba', priceFactor: 0.94 },
];

// minAge, maxAge and the price relative to the first band.
const BANDS = [
  [0, 18, 1],
  [19, 23, 1.18],
  [24, 28, 1.36],
  [29, 33, 1.55],
  [34, 38, 1.72],
  [39, 43, 1.98],
  [44, 48, 2.48],
  [49, 53, 3.1],
  [54, 58, 4.05],
  [59, OPEN_ENDED_MAX_AGE, 5.85],
];

const OPERATORS = {
  jequitiba: { operator: 'Jequitibá Saúde', operatorAnsNumber: '000101' },
  mantiqueira: { operator: 'Mantiqueira', operatorAnsNumber: '000202' },
};

// name, operator, coverage, accommodation, coPay, waitingDays, networkSize, first band in cents.
const PLANS = [
  ['Sorriso', 'mantiqueira', 'dental', null, false, 30, 540, 2990],
  ['Consulta Já', 'jequitiba', 'outpatient', null, true, 30, 240, 11840],
  ['Proteção Hospitalar', 'mantiqueira', 'hospital', 'ward', true, 180, 110, 15270],
  ['Vida Leve', 'jequitiba', 'full', 'ward', true, 180, 430, 17890],
  ['Vida Plena', 'jequitiba', 'full', 'private', true, 90, 710, 22460],
  ['Família Mais', 'mantiqueira', 'full', 'private', false, 120, 1280, 29830],
  ['Brasil Total', 'mantiqueira', 'full', 'private', false, 60, 3150, 41250],
  ['Melhor Idade', 'jequitiba', 'full', 'ward', false, 180, 190, 19900],
];

const MIN_AGE_BY_PLAN_NAME = { 'Melhor Idade': 44 };

const TERMS = [
  'A cobertura segue o Rol de Procedimentos da ANS para a segmentação contratada, na rede credenciada da região indicada.',
  'As carências são contadas a partir do início da vigência. Urgências e emergências têm carência de 24 horas.',
  'A mensalidade é reajustada uma vez por ano, no aniversário do contrato, e na mudança de faixa etária.',
].join('\n\n');

function buildPlan(
  [name, operatorKey, coverage, accommodation, coPay, waitingDays, networkSize],
  index,
) {
  return {
    id: `plan-${index + 1}`,
    name,
    ...OPERATORS[operatorKey],
    planAnsNumber: `000.00${index + 1}/26-0`,
    coverage,
    accommodation,
    coPay,
    regionCodes: REGIONS.map((region) => region.code),
    waitingDays,
    networkSize,
    active: true,
    terms: TERMS,
  };
}

function buildPriceBands(plan, firstBandCents) {
  const bands = BANDS.filter(([minAge]) => minAge >= (MIN_AGE_BY_PLAN_NAME[plan.name] ?? 0));
  return REGIONS.flatMap((region) =>
    bands.map(([minAge, maxAge, ageFactor]) => {
      const factor = region.priceFactor * (plan.coverage === 'dental' ? 1 : ageFactor);
      const monthlyCents = Math.round(firstBandCents * factor);
      return { planId: plan.id, region: region.code, minAge, maxAge, monthlyCents };
    }),
  );
}

/** Operators, plans, ANS numbers and prices are invented. */
export function buildSeedCatalog() {
  const plans = PLANS.map(buildPlan);
  return {
    regions: REGIONS.map(({ code, name }) => ({ code, name })),
    plans,
    priceBands: plans.flatMap((plan, index) => buildPriceBands(plan, PLANS[index].at(-1))),
  };
}
