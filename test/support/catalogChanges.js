// Later versions of `buildCatalog()`, on which the builders' holder costs R$ 220,00.
import { buildCatalog, buildPlan, buildPriceBands } from '../../domain/test/builders';

/** Every band costs R$ 10,00 more. */
export function buildRaisedCatalog() {
  const raisePrice = (band) => ({ ...band, monthlyCents: band.monthlyCents + 1000 });
  return buildCatalog({ priceBands: buildPriceBands().map(raisePrice) });
}

/** Vida Plena is withdrawn, and Vida Leve is on sale. */
export function buildCatalogWithoutPlan() {
  const plans = [buildPlan({ active: false }), buildPlan({ id: 'vida-leve', name: 'Vida Leve' })];
  return buildCatalog({ plans });
}
