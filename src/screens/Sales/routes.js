import { DecisionQueueScreen } from './DecisionQueueScreen';
import { ProposalScreen } from './ProposalScreen';
import { SaleDetailScreen } from './SaleDetailScreen';
import { SaleSignedScreen } from './SaleSignedScreen';
import { SignatureScreen } from './SignatureScreen';
import { TermsScreen } from './TermsScreen';

export const saleRoutes = [
  { name: 'DecisionQueue', component: DecisionQueueScreen },
  { name: 'SaleDetail', component: SaleDetailScreen },
  { name: 'Proposal', component: ProposalScreen },
  { name: 'Terms', component: TermsScreen },
  {
    name: 'Signature',
    component: SignatureScreen,
    // On iOS, a stroke from left to right would otherwise start the back gesture.
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'SaleSigned', component: SaleSignedScreen, options: { animation: 'fade' } },
];
