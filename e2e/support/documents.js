import { listBeneficiaries, quotePlans } from '@soleira/domain';
import {
  renderComparisonHtml,
  renderContractHtml,
  renderProposalHtml,
} from '@soleira/domain/documents';

import { buildSeedCatalog } from '../../dev/server/seed/catalog.mjs';
import {
  buildBirthDate,
  buildClient,
  buildDependent,
  buildSale,
  buildSaleSnapshot,
  buildSigning,
  TODAY,
} from '../../domain/test/builders.js';

const DEPENDENT_NAMES = 'Davi Lia Heitor Clara Bento Alice Miguel Laura Artur Cecília'.split(' ');

/** Returns the HTML of the three documents. The contract and the comparison have 11 beneficiaries. */
export function buildSampleDocuments(language) {
  const catalog = { ...buildSeedCatalog(), catalogVersion: 1_800_000_000 };
  const client = buildClient({ birthDate: '1988-03-14' });
  const dependents = DEPENDENT_NAMES.map((name, index) =>
    buildDependent({
      name: `${name} Albuquerque de Oliveira`,
      birthDate: buildBirthDate(17 - index),
    }),
  );
  const selection = { client, catalog, language, sale: buildSale({ planId: 'plan-5' }) };
  const beneficiaries = listBeneficiaries({ client, dependents, today: TODAY });
  const quotes = quotePlans({ catalog, region: 'campinas', beneficiaries }).slice(3, 6);
  const signing = buildSigning();
  return {
    proposal: renderProposalHtml({
      snapshot: buildSaleSnapshot({ ...selection, dependents: dependents.slice(0, 2) }),
      proposalNo: null,
    }),
    contract: renderContractHtml({
      snapshot: buildSaleSnapshot({ ...selection, dependents }),
      signing,
      proposalNo: '2027-48301927',
    }),
    comparison: renderComparisonHtml({
      quotes,
      regionName: 'Campinas',
      pricingDate: TODAY,
      repName: signing.repName,
      language,
    }),
  };
}

/** Prints `page` at the size that its own CSS sets. */
export function printPdf(page, path) {
  return page.pdf({ path, preferCSSPageSize: true, printBackground: true });
}

/** Returns each page's size in whole points, such as `595x842` for A4. */
export function listPageSizes(pdf) {
  const mediaBoxes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)];
  return mediaBoxes.map(([, width, height]) => `${Math.round(width)}x${Math.round(height)}`);
}
