import { createHash } from 'node:crypto';
import { normalizeText } from '@soleira/domain';
import { getPlanKey, getRegionKey } from './entries.js';

const MAX_SLUG_LENGTH = 60;

/** Two plans with the same identity are the same plan, whatever their case and accents. */
export function getPlanIdentity({ operator, name, coverage, accommodation, coPay }) {
  return [normalizeText(operator), normalizeText(name), coverage, accommodation, coPay].join('\n');
}

export function getRegionIdentity({ name }) {
  return normalizeText(name);
}

function createSlug(text) {
  const words = normalizeText(text).match(/[a-z0-9]+/g) ?? ['unnamed'];
  return words.join('-').slice(0, MAX_SLUG_LENGTH);
}

function findUnusedId(baseId, isUsed) {
  let id = baseId;
  for (let suffix = 2; isUsed(id); suffix += 1) id = `${baseId}-${suffix}`;
  return id;
}

/** An id derives from the plan's first identity, and never changes afterwards. */
export function createPlanId(plan, isKeyUsed) {
  const hash = createHash('sha256').update(getPlanIdentity(plan)).digest('hex').slice(0, 8);
  return findUnusedId(`${createSlug(plan.name)}-${hash}`, (id) => isKeyUsed(getPlanKey(id)));
}

export function createRegionCode(region, isKeyUsed) {
  return findUnusedId(createSlug(region.name), (code) => isKeyUsed(getRegionKey(code)));
}
