import { quoteSnapshot, REVIEW_FLAGS } from '@soleira/domain';
import { findCatalog, getCurrentCatalogVersion } from '../../repositories/catalogVersions.js';
import { hasDuplicateTaxId } from '../../repositories/clients.js';

function matchesQuote(quote, totalCents, snapshot) {
  return (
    quote?.monthlyTotalCents === snapshot.monthlyTotalCents &&
    quote.monthlyTotalCents === totalCents &&
    quote.lines.every(
      ({ band }, index) => band.monthlyCents === snapshot.beneficiaries[index].monthlyCents,
    )
  );
}

function serializePrices(quote) {
  return quote?.bands
    .map(({ minAge, maxAge, monthlyCents }) => `${minAge}-${maxAge}:${monthlyCents}`)
    .sort()
    .join();
}

/**
 * Returns what a reviewer must know about a signed sale. No flag prevents its submission.
 *
 * @param {number} sale.totalCents The total that the phone sent outside the snapshot.
 */
export function listReviewFlags(database, { totalCents, snapshot, client, isInScope }) {
  const signedCatalog = findCatalog(database, snapshot.catalogVersion);
  const signedQuote = signedCatalog && quoteSnapshot(snapshot, signedCatalog);
  const currentVersion = getCurrentCatalogVersion(database);
  const currentQuote =
    currentVersion === snapshot.catalogVersion
      ? signedQuote
      : quoteSnapshot(snapshot, findCatalog(database, currentVersion));

  const conditions = {
    price_mismatch: signedCatalog !== null && !matchesQuote(signedQuote, totalCents, snapshot),
    catalog_outdated:
      !currentQuote || serializePrices(signedQuote) !== serializePrices(currentQuote),
    duplicate_tax_id: hasDuplicateTaxId(database, {
      clientId: client.id,
      taxId: snapshot.holder.taxId,
    }),
    client_reassigned: !isInScope,
  };
  return REVIEW_FLAGS.filter((flag) => conditions[flag]);
}
