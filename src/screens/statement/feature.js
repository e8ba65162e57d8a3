import { Receipt } from './Receipt';
import { Statement } from './Statement';

const signInPrompt = {
  title: 'Statement',
  icon: 'receipt-outline',
  hint: 'Keep your receipts in one place and see what you have saved.',
};

export const statementFeature = {
  routes: [
    { name: 'Statement', path: 'statement', component: Statement, signInPrompt },
    { name: 'Receipt', path: 'purchases/:purchaseId', component: Receipt, signInPrompt },
  ],
};
