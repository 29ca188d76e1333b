export { summarizeComparison } from './comparison.js';
export { renderComparisonHtml } from './comparisonHtml.js';
export { formatComparisonText } from './comparisonText.js';
export { renderContractHtml } from './contract.js';
export { listContractClauses } from './messages/index.js';
export { renderProposalHtml } from './proposal.js';
export { PAGE_POINTS } from './styles/base.js';
