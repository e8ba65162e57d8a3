import { EmptyState, QueryFallback, Screen } from '../../../components';
import { FlyerScreen } from './FlyerScreen';
import { useFlyer } from './useFlyer';

export function FlyerViewer({ navigation, route }) {
  const { storeId } = route.params;
  const { flyer, today, query } = useFlyer(route.params);
  const openOffers = () => navigation.navigate('Offers', storeId && { storeId });

  if (flyer) {
    return (
      <FlyerScreen
        // A republished flyer may have fewer pages than the current page index.
        key={`${flyer.id}:${flyer.pages.length}`}
        flyer={flyer}
        today={today}
        query={query}
        onOpenOffers={openOffers}
      />
    );
  }

  const isRefused = query.error && !query.error.isRetryable;
  return (
    <Screen title="Flyer" requests={isRefused ? [] : [query]}>
      {query.data || isRefused ? (
        <EmptyState
          icon="newspaper-outline"
          title="This flyer has ended"
          hint="Have a look at what is on offer today."
          action={{ label: "See today's offers", onPress: openOffers }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
