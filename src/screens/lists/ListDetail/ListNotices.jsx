import { computeListSaving } from '@bilberry/domain';
import { Notice } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { formatCount } from '../../../utils/formatting';
import { useStyles } from './styles';

function describeOffers({ offers, store }, formatMoney) {
  const subject = formatCount(offers.length, 'item is', 'items are');
  const summary = `${subject} on offer${store ? ` at ${store.name.replace(/^Bilberry /, '')}` : ''}`;
  const saving = computeListSaving(offers);
  return Number(saving) > 0 ? `${summary}. You save ${formatMoney(saving)}` : summary;
}

export function ListNotices({ layout, actions }) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const { receiptMatch } = layout;
  return (
    <>
      {receiptMatch && (
        <Notice
          icon="receipt-outline"
          message={`${formatCount(receiptMatch.items.length, 'of these is', 'of these are')} on your receipt`}
          action={{ label: 'Tick off', onPress: () => actions.markItemsDone(receiptMatch.items) }}
          onDismiss={() => actions.dismissReceipt(receiptMatch.purchaseTime)}
          style={styles.notice}
        />
      )}
      {layout.offers.length > 0 && (
        <Notice
          tone="success"
          icon="pricetag-outline"
          message={describeOffers(layout, formatMoney)}
          style={styles.notice}
        />
      )}
    </>
  );
}
