import { createInvalidationListener } from '../../utils/socket/listeners';
import { Pay } from './Pay';
import { Wallet } from './Wallet';

const SIGN_IN_PROMPT = {
  icon: 'wallet-outline',
  hint: 'Save a card, then pay and collect your points with one scan.',
};

export const walletFeature = {
  routes: [
    {
      name: 'Wallet',
      path: 'wallet',
      component: Wallet,
      signInPrompt: { ...SIGN_IN_PROMPT, title: 'Wallet' },
    },
    { name: 'Pay', component: Pay, signInPrompt: { ...SIGN_IN_PROMPT, title: 'Pay in store' } },
  ],
  listeners: [
    createInvalidationListener('payment:changed', ['Payments']),
    createInvalidationListener('loyalty:changed', ['Payments']),
  ],
};
