import { searchPromotions } from '@bilberry/domain';
import { useDeferredValue, useMemo, useState } from 'react';

/** Holds the search text and the category. `matches` are the `promotions` that satisfy both. */
export function useOfferFilter(promotions) {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(null);
  const deferredText = useDeferredValue(searchText);

  const categories = useMemo(
    () => [...new Set(promotions.flatMap((promotion) => promotion.category ?? []))],
    [promotions],
  );
  const matches = useMemo(
    () =>
      searchPromotions(promotions, deferredText).filter(
        (promotion) => category === null || promotion.category === category,
      ),
    [promotions, deferredText, category],
  );

  function clearFilter() {
    setSearchText('');
    setCategory(null);
  }

  return { searchText, setSearchText, categories, category, setCategory, matches, clearFilter };
}
