import { EmptyState, QueryList } from '../../../components';
import { PromotionRow } from '../PromotionRow';
import { useStyles } from './styles';

function NoMatches({ filter }) {
  if (filter.searchText === '' && filter.category === null) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title="No offers today"
        hint="New offers appear here as soon as they start."
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No offers match"
      hint="Try another word, or look through them all."
      action={{ label: 'Show all offers', onPress: filter.clearFilter }}
    />
  );
}

export function OfferList({ query, filter, today, onOpen }) {
  const styles = useStyles();
  const { matches } = filter;
  return (
    <QueryList
      // Remounting returns to the top of the list.
      key={filter.category}
      query={query}
      items={query.data && matches}
      emptyState={<NoMatches filter={filter} />}
      keyboardDismissMode="on-drag"
      isSegmented
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <PromotionRow
          promotion={item}
          today={today}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onOpen={onOpen}
        />
      )}
    />
  );
}
