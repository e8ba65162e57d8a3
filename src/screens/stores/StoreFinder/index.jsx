import { NEARBY_RADIUS_KM } from '@bilberry/domain';
import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { EmptyState, QueryList, Screen, SearchField, SegmentedControl } from '../../../components';
import { formatCount } from '../../../utils/formatting';
import { useDebouncedValue } from '../../../utils/hooks/useDebouncedValue';
import { StoreCard } from '../StoreCard';
import { LocationFallback, StalePositionNotice } from './LocationStatus';
import { StoreMap } from './StoreMap';
import { useStyles } from './styles';
import { usePosition } from './usePosition';
import { useStoreSearch } from './useStoreSearch';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
];

function getSubtitle({ city, position, stores }) {
  if (city) return stores ? `${formatCount(stores.length, 'store')} found` : 'Search results';
  return position ? 'Nearest to you' : 'Find your Bilberry';
}

function NoStores({ city }) {
  return city ? (
    <EmptyState
      icon="search-outline"
      title={`No stores in “${city}”`}
      hint="Check the spelling, or try a larger town nearby."
    />
  ) : (
    <EmptyState
      icon="storefront-outline"
      title={`No stores within ${NEARBY_RADIUS_KM} km`}
      hint="Search a town or city above to find stores further away."
    />
  );
}

export function StoreFinder() {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [view, setView] = useState('list');
  const city = useDebouncedValue(searchText.trim());
  const location = usePosition();
  const { position } = location;
  const { query, stores } = useStoreSearch({ city, position });
  const hasCriteria = Boolean(city || position);
  const hasNoResults = stores ? stores.length === 0 : Boolean(query.error);

  function changeView(newView) {
    Keyboard.dismiss();
    setView(newView);
  }

  function refreshResults() {
    location.refreshPosition();
    return query.refetch();
  }

  function renderResults() {
    if (!hasCriteria) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
          <LocationFallback location={location} />
        </ScrollView>
      );
    }
    if (view === 'map' && stores?.length > 0) {
      return <StoreMap stores={stores} position={position} isNearby={!city} />;
    }
    return (
      <QueryList
        key={city}
        query={{ ...query, refetch: refreshResults }}
        items={stores}
        renderItem={({ item }) => (
          <StoreCard store={item} showsCity={Boolean(city) || item.city !== stores[0].city} />
        )}
        emptyState={<NoStores city={city} />}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      />
    );
  }

  return (
    <Screen
      title="Stores"
      subtitle={getSubtitle({ city, position, stores })}
      requests={[query]}
      isScrollable={false}
    >
      <View style={styles.controls}>
        <SearchField
          placeholder="Search a town or city"
          value={searchText}
          onChangeText={setSearchText}
        />
        {hasCriteria && !hasNoResults && (
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={changeView} />
        )}
        {!city && position && location.failure && <StalePositionNotice location={location} />}
      </View>
      {renderResults()}
    </Screen>
  );
}
