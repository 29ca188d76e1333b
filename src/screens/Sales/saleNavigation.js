import { CommonActions } from '@react-navigation/native';

const SELLING_ROUTES = ['Simulation', 'Comparison', 'SaleDetail', 'Proposal', 'Terms', 'Signature'];

/** Replaces the screens that led to the signature, so that going back cannot reopen them. */
export function openSaleSigned(navigation, saleId) {
  navigation.dispatch((state) => {
    const routes = [...state.routes];
    while (SELLING_ROUTES.includes(routes.at(-1).name)) routes.pop();
    routes.push({ name: 'SaleSigned', params: { saleId } });
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

/** Starts a simulation for the region and people of a sale whose plan has no price for them. */
export function openNewSimulation(navigation, { sale, previousSaleId }) {
  const { clientId, region, beneficiaryIds } = sale;
  const selection = { region, planIds: [], beneficiaryIds };
  navigation.navigate('Simulation', { clientId, selection, previousSaleId });
}
