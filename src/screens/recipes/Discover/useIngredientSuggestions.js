import {
  containsWordPrefixes,
  excludeIngredients,
  findPurchasedIngredients,
  suggestIngredients,
} from '@bilberry/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../utils/session/slice';
import { useRecentPurchases } from '../../statement/useRecentPurchases';
import { selectAvailableIngredients } from '../availableIngredientsSlice';

const MAX_COMMON_SUGGESTION_COUNT = 12;

function usePurchasedIngredients() {
  const isEnabled = useSelector(selectUser)?.purchaseSuggestionsEnabled;
  const purchases = useRecentPurchases({ skip: !isEnabled }).data?.items;
  return useMemo(() => {
    const lines = purchases?.flatMap((purchase) => purchase.lines) ?? [];
    return findPurchasedIngredients(lines.map((line) => line.productName ?? line.desc));
  }, [purchases]);
}

/** Returns `{ purchasedNames, commonNames }` that match `query` and are not yet available. */
export function useIngredientSuggestions(query = '') {
  const availableNames = useSelector(selectAvailableIngredients);
  const purchasedNames = usePurchasedIngredients();
  return useMemo(() => {
    const matchingNames = purchasedNames.filter((name) => containsWordPrefixes(name, query));
    const commonNames = excludeIngredients(suggestIngredients(query), [
      ...availableNames,
      ...purchasedNames,
    ]);
    return {
      purchasedNames: excludeIngredients(matchingNames, availableNames),
      commonNames: commonNames.slice(0, MAX_COMMON_SUGGESTION_COUNT),
    };
  }, [availableNames, purchasedNames, query]);
}
