import { authFeature } from './auth/feature';
import { flyersFeature } from './flyers/feature';
import { homeFeature } from './home/feature';
import { listsFeature } from './lists/feature';
import { loyaltyFeature } from './loyalty/feature';
import { notificationsFeature } from './notifications/feature';
import { orderingFeature } from './ordering/feature';
import { profileFeature } from './profile/feature';
import { queueFeature } from './queue/feature';
import { recipesFeature } from './recipes/feature';
import { reviewFeature } from './review/feature';
import { rewardsFeature } from './rewards/feature';
import { statementFeature } from './statement/feature';
import { storesFeature } from './stores/feature';
import { tutorialFeature } from './tutorial/feature';
import { walletFeature } from './wallet/feature';

/**
 * What each feature adds to the app. Every key is optional, and tabs appear in this order.
 * - `routes`: stack screens, `{ name, component, path?, signInPrompt?, hidesCardButton?, options? }`.
 *   `path` is the deep link. A `signInPrompt`, `{ title, icon, hint }`, is shown to guests instead.
 * - `tab`: a route with an `icon`, shown in the tab bar.
 * - `slices`: Redux slices held in memory.
 * - `persistedSlices`: `{ slice }` entries that are kept on the phone; see utils/persistence.js.
 * - `restoreState`: a thunk creator that is awaited before the first render.
 * - `listeners`: entries for Redux Toolkit's listener middleware.
 * - `Effects`: a component that stays mounted once navigation is ready.
 */
export const FEATURES = [
  homeFeature,
  storesFeature,
  loyaltyFeature,
  listsFeature,
  recipesFeature,
  authFeature,
  flyersFeature,
  notificationsFeature,
  orderingFeature,
  profileFeature,
  queueFeature,
  reviewFeature,
  rewardsFeature,
  statementFeature,
  tutorialFeature,
  walletFeature,
];
