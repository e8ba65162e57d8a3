import { containsWordPrefixes, isSameListItem, normalizeText } from '@bilberry/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CardSegment, Icon, RequestBanner, Text, Touchable } from '../../../components';
import { useDebouncedValue } from '../../../utils/hooks/useDebouncedValue';
import { convertItemToAddition, convertProductToAddition } from '../additions';
import { useSearchProductsQuery } from '../api';
import { ItemImage } from '../ItemImage';
import { selectLists } from '../store/selectors';
import { PriceBadge } from './PriceBadge';
import { useStyles } from './styles';
import { useItemOffers } from './useItemOffers';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;
const MAX_KNOWN_ITEM_COUNT = 4;

/** Returns `{ addition, hint }` for the typed `text`, the user's own items and the `products`. */
function buildResults(text, lists, products) {
  const hasWords = normalizeText(text) !== '';
  const knownItems = lists
    .flatMap((list) => list.items)
    .filter((item) => hasWords && containsWordPrefixes(item.text, text))
    .slice(0, MAX_KNOWN_ITEM_COUNT);
  const matches = [
    ...knownItems.map((item) => ({
      addition: convertItemToAddition(item),
      hint: 'From your lists',
    })),
    ...products.map((product) => ({
      addition: convertProductToAddition(product),
      hint: product.brand,
    })),
  ];
  const findMatch = (addition) => matches.find((match) => isSameListItem(match.addition, addition));
  const distinctMatches = matches.filter((match) => findMatch(match.addition) === match);
  if (findMatch({ text })) return distinctMatches;
  return [{ addition: { text }, hint: 'Add as typed' }, ...distinctMatches];
}

/** Covers the list while the user types. `items` are those of the open list. */
export function SearchResults({ text, items, onAdd }) {
  const styles = useStyles();
  const lists = useSelector(selectLists);
  const { findItemOffers } = useItemOffers();
  const queryText = useDebouncedValue(text);
  const isSearchable = queryText.length >= MIN_QUERY_LENGTH && queryText.length <= MAX_QUERY_LENGTH;
  const query = useSearchProductsQuery(isSearchable ? queryText : skipToken);

  // Until the answer for `text` arrives, the previous products stay only if they still match.
  const isCurrent = queryText === text && query.currentData;
  const products = (query.data?.items ?? []).filter(
    ({ name, brand }) => isCurrent || containsWordPrefixes(`${name} ${brand}`, text),
  );
  const results = buildResults(text, lists, products);

  function renderResult({ item: { addition, hint }, index }) {
    const listedItem = items.find((item) => !item.done && isSameListItem(item, addition));
    const caption = listedItem ? `On this list ×${listedItem.qty}` : hint;
    const { promotion } = findItemOffers(addition);
    return (
      <CardSegment isFirst={index === 0} isLast={index === results.length - 1}>
        <Touchable
          aria-label={`Add ${addition.text}`}
          accessibilityHint={caption}
          onPress={() => onAdd(addition)}
          style={styles.result}
        >
          <ItemImage url={addition.imageUrl} />
          <View style={styles.fill}>
            <Text variant="strong" numberOfLines={2}>
              {addition.text}
            </Text>
            {Boolean(caption) && (
              <Text variant="caption" numberOfLines={1}>
                {caption}
              </Text>
            )}
          </View>
          {promotion && <PriceBadge price={promotion.price} />}
          <Icon name="add-circle-outline" size={24} />
        </Touchable>
      </CardSegment>
    );
  }

  return (
    <FlatList
      data={results}
      keyExtractor={({ addition }) => addition.productId ?? addition.ean ?? addition.text}
      renderItem={renderResult}
      keyboardShouldPersistTaps="always"
      ListFooterComponent={<RequestBanner requests={[query]} style={styles.notice} />}
      style={styles.results}
      contentContainerStyle={styles.resultsContent}
    />
  );
}
