import { CommonActions } from '@react-navigation/native';

const SIMULATION_ROUTE_NAMES = ['ClientPicker', 'Simulation', 'Comparison', 'QuoteComparison'];

/** Returns a navigation action that opens a route in place of the simulation screens. */
export function replaceSimulationRoutes(name, params) {
  return (state) => {
    const keptRoutes = state.routes.filter((route) => !SIMULATION_ROUTE_NAMES.includes(route.name));
    const routes = [...keptRoutes, { name, params }];
    return CommonActions.reset({ index: routes.length - 1, routes });
  };
}
