import { createNameMatcher } from '@bilberry/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Chip, ChipGroup, Text } from '../../../components';
import { useCachedQuery } from '../../../utils/http/useCachedQuery';
import { selectUser } from '../../../utils/session/slice';
import { convertProductToAddition } from '../additions';
import { listsApi } from '../api';
import { useStyles } from './styles';

/** Returns the suggested products that are not among `items`, as a product or as free text. */
function useUnlistedSuggestions(items) {
  const isEnabled = useSelector((state) => selectUser(state)?.purchaseSuggestionsEnabled);
  const { data } = useCachedQuery(listsApi.endpoints.getRepurchaseSuggestions, undefined, {
    skip: !isEnabled,
  });
  const findByName = useMemo(
    () => createNameMatcher(data?.items ?? [], ({ name }) => name),
    [data],
  );

  const listedProductIds = items.flatMap(
    ({ productId, text }) => productId ?? findByName(text).map(({ id }) => id),
  );
  return (data?.items ?? []).filter(({ id }) => !listedProductIds.includes(id));
}

export function RepurchaseChips({ items, isHidden, onAdd }) {
  const styles = useStyles();
  const products = useUnlistedSuggestions(items);
  if (isHidden || products.length === 0) return null;

  return (
    <ChipGroup isScrollable style={styles.chips}>
      <Text variant="caption">Buy again</Text>
      {products.map((product) => (
        <Chip
          key={product.id}
          icon="add"
          label={product.name}
          aria-label={`Buy ${product.name} again`}
          onPress={() => onAdd(convertProductToAddition(product))}
        />
      ))}
    </ChipGroup>
  );
}
