export const simulationRoutes = [];
