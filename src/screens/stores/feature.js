import { FavouriteStoreEffects } from './FavouriteStoreEffects';
import { storesSlice } from './slice';
import { StoreDetail } from './StoreDetail';
import { StoreFinder } from './StoreFinder';

export const storesFeature = {
  tab: { name: 'Stores', path: 'stores', icon: 'storefront', component: StoreFinder },
  routes: [{ name: 'StoreDetail', path: 'stores/:storeId', component: StoreDetail }],
  persistedSlices: [{ slice: storesSlice }],
  Effects: FavouriteStoreEffects,
};
