export const saleRoutes = [];
