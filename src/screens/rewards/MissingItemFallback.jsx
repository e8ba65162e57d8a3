import { useNavigation } from '@react-navigation/native';
import { EmptyState, QueryFallback } from '../../components';

/** Replaces a reward or redemption that is not, or not yet, among the items of `query`. */
export function MissingItemFallback({ query }) {
  const navigation = useNavigation();
  if (!query.data || query.isFetching || query.error) return <QueryFallback query={query} />;
  return (
    <EmptyState
      icon="gift-outline"
      title="This reward isn't available"
      hint="Have a look at what else your points can get you."
      action={{ label: 'See all rewards', onPress: () => navigation.popTo('Rewards') }}
    />
  );
}
