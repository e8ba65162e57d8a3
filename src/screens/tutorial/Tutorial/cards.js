import { FlyerIllustration } from './illustrations/FlyerIllustration';
import { ListIllustration } from './illustrations/ListIllustration';
import { LoyaltyIllustration } from './illustrations/LoyaltyIllustration';
import { RecipeIllustration } from './illustrations/RecipeIllustration';
import { StoreIllustration } from './illustrations/StoreIllustration';

export const TUTORIAL_CARDS = [
  {
    title: 'Find your store',
    body: "See which stores are near you and open now. Tap the star on your favourite and it's always on Home.",
    Illustration: StoreIllustration,
  },
  {
    title: 'Never miss an offer',
    body: "Swipe through this week's flyers and pinch to look closer. Tap an offer to put it on your list.",
    Illustration: FlyerIllustration,
  },
  {
    title: 'Shop from one list',
    body: 'Type it or scan it, share the list with your family and tick things off together.',
    Illustration: ListIllustration,
  },
  {
    title: 'Cook with what you have',
    body: "Tell us what's in the fridge and we'll find the recipe. Keep the ones you love in cookbooks.",
    Illustration: RecipeIllustration,
  },
  {
    title: 'Turn points into rewards',
    body: 'Show the card on your phone at the checkout, even without a signal, and collect points every time.',
    Illustration: LoyaltyIllustration,
  },
];
