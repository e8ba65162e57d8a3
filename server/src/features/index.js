import { accountFeature } from './account/index.js';
import { announcementsFeature } from './announcements/index.js';
import { appLinksFeature } from './appLinks/index.js';
import { attemptsFeature } from './attempts/index.js';
import { authFeature } from './auth/index.js';
import { cookbooksFeature } from './cookbooks/index.js';
import { flyersFeature } from './flyers/index.js';
import { imagesFeature } from './images/index.js';
import { listsFeature } from './lists/index.js';
import { loyaltyFeature } from './loyalty/index.js';
import { notificationsFeature } from './notifications/index.js';
import { orderingFeature } from './ordering/index.js';
import { paymentsFeature } from './payments/index.js';
import { productsFeature } from './products/index.js';
import { promotionsFeature } from './promotions/index.js';
import { purchasesFeature } from './purchases/index.js';
import { queueFeature } from './queue/index.js';
import { recipesFeature } from './recipes/index.js';
import { reviewsFeature } from './reviews/index.js';
import { rewardsFeature } from './rewards/index.js';
import { storesFeature } from './stores/index.js';
import { suggestionsFeature } from './suggestions/index.js';
import { systemFeature } from './system/index.js';
import { usersFeature } from './users/index.js';
import { walletFeature } from './wallet/index.js';

/**
 * Each feature has:
 * - `routes`: functions `(app, context)`, each of which registers routes in its own Fastify scope;
 * - `jobs` (optional): async functions `(context, payload)` by job name;
 * - `schedules` (optional): cron expressions by job name.
 */
export const FEATURES = [
  accountFeature,
  announcementsFeature,
  appLinksFeature,
  attemptsFeature,
  authFeature,
  cookbooksFeature,
  flyersFeature,
  imagesFeature,
  listsFeature,
  loyaltyFeature,
  notificationsFeature,
  orderingFeature,
  paymentsFeature,
  productsFeature,
  promotionsFeature,
  purchasesFeature,
  queueFeature,
  recipesFeature,
  reviewsFeature,
  rewardsFeature,
  storesFeature,
  suggestionsFeature,
  systemFeature,
  usersFeature,
  walletFeature,
];
