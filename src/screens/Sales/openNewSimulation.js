/** Starts a simulation for the region and beneficiaries of a sale whose plan has no price for them. */
export function openNewSimulation(navigation, { sale, previousSaleId }) {
  const { clientId, region, beneficiaryIds } = sale;
  const selection = { region, planIds: [], beneficiaryIds };
  navigation.navigate('Simulation', { clientId, selection, previousSaleId });
}
