import { getStoreDateTime } from '@bilberry/domain';
import { useSelector } from 'react-redux';
import { IconButton, QueryFallback, Screen } from '../../../components';
import { useNow } from '../../../utils/hooks/useNow';
import { usePollingOptions } from '../../../utils/http/usePollingOptions';
import { FlyerRail } from '../../flyers/FlyerRail';
import { OfferPreview } from '../../flyers/OfferPreview';
import { useStoreFlyers } from '../../flyers/useStoreFlyers';
import { useStorePromotions } from '../../flyers/useStorePromotions';
import { selectListedStore } from '../api';
import { useStore } from '../useStore';
import { LabelCard } from './LabelCard';
import { OpeningHours, SpecialDays } from './OpeningHours';
import { StoreSummary } from './StoreSummary';
import { useFavouriteToggle } from './useFavouriteToggle';

function StoreSections({ store }) {
  const now = useNow();
  const today = getStoreDateTime(store, now).date;
  return (
    <>
      <StoreSummary store={store} now={now} />
      <OpeningHours store={store} today={today} />
      <SpecialDays store={store} today={today} />
      <FlyerRail storeId={store.id} />
      <OfferPreview storeId={store.id} />
      <LabelCard title="Departments" icon="basket-outline" labels={store.departments} />
      <LabelCard title="Services" icon="sparkles-outline" labels={store.services} />
    </>
  );
}

export function StoreDetail({ route }) {
  const { storeId } = route.params;
  // The store's queue can be switched on or off while the screen is open.
  const query = useStore(storeId, usePollingOptions());
  const listedStore = useSelector((state) => selectListedStore(state, storeId));
  const store = query.error?.code === 'STORE_NOT_FOUND' ? undefined : (query.data ?? listedStore);
  const { isFavourite, favouriteUpdate } = useFavouriteToggle(store);
  const flyersQuery = useStoreFlyers(storeId).query;
  const promotionsQuery = useStorePromotions(storeId).query;
  const queries = [query, flyersQuery, promotionsQuery];

  const favouriteButton = (
    <IconButton
      variant="onBrand"
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'priceTag' : 'onBrand'}
      label={isFavourite ? 'Remove as favourite store' : 'Set as favourite store'}
      onPress={() => favouriteUpdate.submit(!isFavourite)}
    />
  );

  return (
    <Screen
      title={store?.name ?? 'Store'}
      subtitle={store?.city}
      actions={store && favouriteButton}
      requests={[favouriteUpdate, ...queries]}
      onRefresh={() => Promise.all(queries.map(({ refetch }) => refetch()))}
    >
      {store ? <StoreSections store={store} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
