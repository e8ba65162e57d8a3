import { createInvalidationListener } from '../../utils/socket/listeners';
import { LinkCard } from './LinkCard';
import { LoyaltyCard } from './LoyaltyCard';
import { LoyaltyEffects } from './LoyaltyEffects';
import { PointsHistory } from './PointsHistory';

const signInPrompt = {
  title: 'Loyalty card',
  icon: 'barcode-outline',
  hint: 'Your card is ready as soon as you sign in, and earns points on every shop.',
};

export const loyaltyFeature = {
  tab: { name: 'Card', path: 'card', icon: 'barcode', component: LoyaltyCard, signInPrompt },
  routes: [
    { name: 'LoyaltyCard', component: LoyaltyCard, signInPrompt, hidesCardButton: true },
    { name: 'LinkCard', path: 'link-card', component: LinkCard, signInPrompt },
    { name: 'PointsHistory', path: 'points', component: PointsHistory, signInPrompt },
  ],
  listeners: [createInvalidationListener('loyalty:changed', ['Ledger'])],
  Effects: LoyaltyEffects,
};
