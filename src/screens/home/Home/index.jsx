import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Screen } from '../../../components';
import { selectUser } from '../../../utils/session/slice';
import { FlyerRail } from '../../flyers/FlyerRail';
import { useStoreFlyers } from '../../flyers/useStoreFlyers';
import { PointsSummary } from '../../loyalty/PointsSummary';
import { useLoyaltyCard } from '../../loyalty/useLoyaltyCard';
import { RateAppButton } from '../../review/RateAppButton';
import { useFavouriteStore } from '../../stores/useFavouriteStore';
import { FavouriteStore } from './FavouriteStore';
import { Shortcuts } from './Shortcuts';
import { useStyles } from './styles';

function formatGreeting(user) {
  if (!user) return 'Welcome';
  const [firstName] = user.displayName.split(/\s/);
  return firstName ? `Hello, ${firstName}` : 'Hello';
}

export function Home({ navigation }) {
  const styles = useStyles();
  const user = useSelector(selectUser);
  const favourite = useFavouriteStore();
  const storeId = favourite.favouriteStoreId ?? undefined;
  const queries = [useLoyaltyCard(), favourite.query, useStoreFlyers(storeId).query];

  function refetchQueries() {
    const activeQueries = queries.filter((query) => !query.isUninitialized);
    return Promise.all(activeQueries.map((query) => query.refetch()));
  }

  return (
    <Screen
      title={formatGreeting(user)}
      subtitle={favourite.store?.name ?? 'From list to checkout'}
      requests={queries}
      onRefresh={refetchQueries}
    >
      <PointsSummary />
      <Shortcuts isSignedIn={Boolean(user)} storeId={storeId} />
      <FavouriteStore {...favourite} />
      <FlyerRail storeId={storeId} />
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          icon="help-circle-outline"
          label="Tutorial"
          onPress={() => navigation.navigate('Tutorial')}
          style={styles.button}
        />
        <RateAppButton style={styles.button} />
      </View>
    </Screen>
  );
}
