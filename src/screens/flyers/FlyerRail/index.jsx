import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { SectionTitle } from '../../../components';
import { SectionFallback } from '../SectionFallback';
import { useStoreFlyers } from '../useStoreFlyers';
import { FlyerCard } from './FlyerCard';
import { useStyles } from './styles';

/** A titled row of the current flyers of `storeId`, or of the whole chain without one. */
export function FlyerRail({ storeId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { flyers, today, query } = useStoreFlyers(storeId);
  const storeParams = storeId ? { storeId } : undefined;

  function openFlyer(flyerId) {
    navigation.navigate('FlyerViewer', { flyerId, ...storeParams });
  }

  return (
    <>
      <SectionTitle
        title="This week's flyers"
        action={{ label: 'All offers', onPress: () => navigation.navigate('Offers', storeParams) }}
      />
      {flyers.length > 0 ? (
        <FlatList
          horizontal
          data={flyers}
          showsHorizontalScrollIndicator={false}
          style={styles.rail}
          contentContainerStyle={styles.cards}
          renderItem={({ item }) => (
            <FlyerCard
              flyer={item}
              storeId={storeId}
              today={today}
              onPress={() => openFlyer(item.id)}
            />
          )}
        />
      ) : (
        <SectionFallback
          query={query}
          icon="newspaper-outline"
          emptyMessage="There is no flyer today. New ones appear here as soon as they start."
          errorMessage="We couldn't load the flyers."
        />
      )}
    </>
  );
}
