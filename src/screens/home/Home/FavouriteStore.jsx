import { useNavigation } from '@react-navigation/native';
import { Card, SettingsRow, Skeleton } from '../../../components';
import { StoreCard } from '../../stores/StoreCard';

/** The props are the result of `useFavouriteStore`. */
export function FavouriteStore({ favouriteStoreId, store, query }) {
  const navigation = useNavigation();
  if (store) return <StoreCard store={store} />;
  if (favouriteStoreId) return query.error ? null : <Skeleton cardCount={1} />;
  return (
    <Card isFlush>
      <SettingsRow
        icon="storefront-outline"
        title="Choose your store"
        hint="See its hours and local offers"
        onPress={() => navigation.navigate('Stores')}
      />
    </Card>
  );
}
