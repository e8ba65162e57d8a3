import { createReceiptMatcher } from '@bilberry/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useRecentPurchases } from '../../statement/useRecentPurchases';
import { selectDismissedReceiptTime } from '../store/cacheSlice';

/** Returns the open `items` of `list` that the user has since bought, and the last `purchaseTime`. */
export function useReceiptMatch(list) {
  const { data } = useRecentPurchases();
  const dismissedTime = useSelector((state) => selectDismissedReceiptTime(state, list.id));
  const matchers = useMemo(
    () =>
      (data?.items ?? [])
        .filter(({ at }) => Date.parse(at) > dismissedTime)
        .map(createReceiptMatcher),
    [data, dismissedTime],
  );

  const items = list.items.filter((item) => matchers.some((isOnReceipt) => isOnReceipt(item)));
  return items.length > 0 ? { items, purchaseTime: Date.parse(data.items[0].at) } : undefined;
}
