import { Router } from 'express';
import { translateFieldErrors } from '../../pages/fieldErrors.js';
import { setFlash } from '../../pages/flash.js';
import { readFields, readText } from '../../pages/input.js';
import { renderPage } from '../../pages/render.js';
import { listSales } from '../../repositories/backOffice/sales.js';
import {
  getSaleReview,
  parseVerificationCode,
  renderSaleDocumentHtml,
  verifyContracts,
} from '../../services/backOffice/saleReview.js';
import { decideSale } from '../../services/sales.js';
import { getVisibleSale } from '../../services/scope.js';

const REFUSAL_CODES = ['already_decided', 'invalid_transition', 'own_sale', 'price_mismatch'];

// A document is self-contained: an inline style sheet, an embedded signature and no script.
const DOCUMENT_SECURITY_POLICY = [
  "default-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
  'img-src data:',
  "style-src 'unsafe-inline'",
].join(';');

export function createSaleReviewRouter(context) {
  const { database } = context;
  const router = Router();

  function renderSale({ sale }, response, { reason = '', errors = {} } = {}) {
    const review = getSaleReview(context, sale);
    const [nextSale] = listSales(
      database,
      { status: 'submitted', isOldestFirst: true },
      { limit: 1, offset: 0 },
    );
    response.locals.pageUrl = `/admin/sales/${sale.id}`;
    renderPage(response, 'sales/detail', {
      ...review,
      title: review.snapshot?.holder.name ?? review.client.name,
      styles: ['sales'],
      scripts: ['documentFrame'],
      nextSale,
      reason,
      errors,
    });
  }

  router.param('saleId', (request, _response, next, saleId) => {
    request.sale = getVisibleSale(database, request.user, saleId);
    next();
  });

  router.get('/verify', (request, response) => {
    const { t } = response.locals;
    const code = readText(request.query, 'code').trim();
    const prefix = parseVerificationCode(code);
    renderPage(response, 'sales/verify', {
      title: t('verification.title'),
      code,
      error: 'code' in request.query && !prefix && t('verification.malformed'),
      results: prefix && verifyContracts(database, prefix),
    });
  });

  router.get('/:saleId', (request, response) => renderSale(request, response));

  router.get('/:saleId/document', ({ sale }, response) => {
    const html = renderSaleDocumentHtml(database, sale);
    response.set('Content-Security-Policy', DOCUMENT_SECURITY_POLICY).send(html);
  });

  router.post('/:saleId/decision', (request, response) => {
    const { t } = response.locals;
    const { decision, reason } = readFields(request.body, ['decision', 'reason']);
    try {
      const sale = decideSale(context, request.user, { saleId: request.sale.id, decision, reason });
      if (request.sale.decidedAt) setFlash(response, t('sale.refusals.already_decided'), 'info');
      else setFlash(response, t(`sale.decided.${sale.status}`));
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) {
        const errors = translateFieldErrors(response, error);
        return renderSale(request, response.status(error.status), { reason, errors });
      }
      setFlash(response, t(`sale.refusals.${error.code}`), 'error');
    }
    response.redirect(303, `/admin/sales/${request.sale.id}`);
  });

  return router;
}
