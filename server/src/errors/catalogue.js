import { AUTH_ERRORS } from './codes/auth.js';
import { COMMON_ERRORS } from './codes/common.js';
import { IMAGE_ERRORS } from './codes/images.js';
import { IMPORT_ERRORS } from './codes/imports.js';
import { LIST_ERRORS } from './codes/lists.js';
import { LOYALTY_ERRORS } from './codes/loyalty.js';
import { NOTIFICATION_ERRORS } from './codes/notifications.js';
import { OFFER_ERRORS } from './codes/offers.js';
import { ORDERING_ERRORS } from './codes/ordering.js';
import { PRODUCT_ERRORS } from './codes/products.js';
import { QUEUE_ERRORS } from './codes/queue.js';
import { RECIPE_ERRORS } from './codes/recipes.js';
import { STORE_ERRORS } from './codes/stores.js';
import { WALLET_ERRORS } from './codes/wallet.js';

/** Maps each error code to `{ statusCode, message }`. `message` may be a function of `details`. */
export const ERROR_CATALOGUE = {
  ...AUTH_ERRORS,
  ...COMMON_ERRORS,
  ...IMAGE_ERRORS,
  ...IMPORT_ERRORS,
  ...LIST_ERRORS,
  ...LOYALTY_ERRORS,
  ...NOTIFICATION_ERRORS,
  ...OFFER_ERRORS,
  ...ORDERING_ERRORS,
  ...PRODUCT_ERRORS,
  ...QUEUE_ERRORS,
  ...RECIPE_ERRORS,
  ...STORE_ERRORS,
  ...WALLET_ERRORS,
};
