import { ClientPickerScreen } from './ClientPickerScreen';
import { ComparisonScreen } from './ComparisonScreen';
import { QuoteComparisonScreen } from './QuoteComparisonScreen';
import { SimulationScreen } from './SimulationScreen';

export const simulationRoutes = [
  { name: 'ClientPicker', component: ClientPickerScreen },
  { name: 'Simulation', component: SimulationScreen },
  { name: 'Comparison', component: ComparisonScreen },
  { name: 'QuoteComparison', component: QuoteComparisonScreen },
];
