import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components';
import { useServices } from '../../../services/useServices';
import { StoreCard } from '../StoreCard';
import { computeRegion } from './region';
import { useStyles } from './styles';

// Fitting every store in range would draw the nearest ones on top of each other.
const FITTED_NEARBY_STORE_COUNT = 5;

/** A map above the card of the selected store. The card and the marker's callout open the store. */
export function StoreMap({ stores, position, isNearby }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { MapView } = useServices();
  const [selectedStoreId, setSelectedStoreId] = useState(null);
  const selectedStore = stores.find((store) => store.id === selectedStoreId) ?? stores[0];
  const fittedPoints = isNearby
    ? [position, ...stores.slice(0, FITTED_NEARBY_STORE_COUNT)]
    : stores;

  return (
    <View style={styles.results}>
      <Card isFlush style={styles.map}>
        <MapView
          region={computeRegion(fittedPoints)}
          markers={stores}
          selectedMarkerId={selectedStore.id}
          showsUserLocation={Boolean(position)}
          onMarkerPress={setSelectedStoreId}
          onCalloutPress={(storeId) => navigation.navigate('StoreDetail', { storeId })}
        />
      </Card>
      <StoreCard store={selectedStore} showsCity />
    </View>
  );
}
