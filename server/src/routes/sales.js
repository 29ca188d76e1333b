import { Router } from 'express';
import { decideSale, getSaleDocument } from '../services/sales.js';

export function createSalesRouter(context) {
  const router = Router();

  router.post('/sales/:id/decision', ({ user, params, body }, response) => {
    response.json(decideSale(context, user, { ...body, saleId: params.id }));
  });

  router.get('/sales/:id/document', ({ user, params }, response) => {
    response.json(getSaleDocument(context, user, params.id));
  });

  return router;
}
