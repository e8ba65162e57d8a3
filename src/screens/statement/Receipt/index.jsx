import { View } from 'react-native';
import { Card, CardSegment, Notice, QueryList, Screen, Text } from '../../../components';
import { formatCalendarDate, formatClockTime } from '../../../utils/formatting';
import { useCachedQuery } from '../../../utils/http/useCachedQuery';
import { statementApi } from '../api';
import { ReceiptLine } from './ReceiptLine';
import { ReceiptTotals } from './ReceiptTotals';
import { useStyles } from './styles';

function formatPurchaseTime({ storeDate, storeTime }) {
  return `${formatCalendarDate(storeDate, 'date')} · ${formatClockTime(storeTime)}`;
}

export function Receipt({ route }) {
  const styles = useStyles();
  const query = useCachedQuery(statementApi.endpoints.getPurchase, route.params.purchaseId);
  const purchase = query.data;

  const summary = purchase && (
    <Card style={styles.summary}>
      <View>
        <Text role="heading" variant="subtitle">
          {purchase.storeName}
        </Text>
        <Text selectable variant="caption">
          Receipt number {purchase.receiptId}
        </Text>
      </View>
      <ReceiptTotals purchase={purchase} />
    </Card>
  );

  return (
    <Screen
      title="Receipt"
      subtitle={purchase && formatPurchaseTime(purchase)}
      requests={[query]}
      isScrollable={false}
    >
      <QueryList
        query={query}
        items={purchase?.lines}
        isSegmented
        ListHeaderComponent={summary}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === purchase.lines.length - 1}>
            <ReceiptLine line={item} />
          </CardSegment>
        )}
        emptyState={<Notice message="The checkout didn't send the items for this purchase." />}
      />
    </Screen>
  );
}
