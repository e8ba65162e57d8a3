import { View } from 'react-native';
import { CardSegment, EmptyState, QueryList, Screen, Text } from '../../../components';
import { useCachedQuery } from '../../../utils/http/useCachedQuery';
import { openTab } from '../../../utils/navigation';
import { statementApi, usePurchases } from '../api';
import { formatMonth } from '../formatting';
import { SpendingSummary } from '../SpendingSummary';
import { PurchaseRow } from './PurchaseRow';
import { useStyles } from './styles';

function getMonth(purchase) {
  return purchase?.storeDate.slice(0, 7);
}

export function Statement({ navigation }) {
  const styles = useStyles();
  const { query, purchases } = usePurchases();
  const summaryQuery = useCachedQuery(statementApi.endpoints.getSpendingSummary);
  const hasSummary = Boolean(summaryQuery.data) && purchases?.length > 0;
  const refetchQueries = () => Promise.all([query.refetch(), summaryQuery.refetch()]);

  function renderPurchase({ item: purchase, index }) {
    const month = getMonth(purchase);
    const isFirst = month !== getMonth(purchases[index - 1]);
    return (
      <View>
        {isFirst && (
          <Text role="heading" variant="overline" style={styles.monthHeading}>
            {formatMonth(month, 'monthYear')}
          </Text>
        )}
        <CardSegment isFirst={isFirst} isLast={month !== getMonth(purchases[index + 1])}>
          <PurchaseRow purchase={purchase} />
        </CardSegment>
      </View>
    );
  }

  return (
    <Screen
      title="Statement"
      subtitle="Purchases with your card"
      requests={[query, summaryQuery]}
      isScrollable={false}
    >
      <QueryList
        query={{ ...query, refetch: refetchQueries }}
        items={purchases}
        renderItem={renderPurchase}
        isSegmented
        ListHeaderComponent={hasSummary ? <SpendingSummary summary={summaryQuery.data} /> : null}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title="No purchases yet"
            hint="Show your card at the checkout and the receipt appears here."
            action={{ label: 'Show my card', onPress: () => openTab(navigation, 'Card') }}
          />
        }
      />
    </Screen>
  );
}
