import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, Card, Icon, IconTile, Text } from '../../../components';
import { useNow } from '../../../utils/hooks/useNow';
import { describeOpeningStatus, formatDistance } from '../formatting';
import { selectFavouriteStoreId } from '../slice';
import { useStyles } from './styles';

// On a narrower window, or with large text, the status needs the icon's width.
const MIN_WIDTH_WITH_ICON = 350;

/** A store's summary, which opens its detail. It shows `store.distanceKm` if there is one. */
export function StoreCard({ store, showsCity }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isFavourite = useSelector((state) => selectFavouriteStoreId(state) === store.id);
  const status = describeOpeningStatus(store, useNow());
  const address = showsCity ? `${store.address}, ${store.city}` : store.address;
  const distance = store.distanceKm !== undefined && formatDistance(store.distanceKm);
  const labelParts = [
    store.name,
    isFavourite && 'your favourite',
    address,
    status.label,
    store.queueActive && 'Book entry',
    distance,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
      style={styles.card}
    >
      {width / fontScale >= MIN_WIDTH_WITH_ICON && <IconTile icon="storefront-outline" />}
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {store.name}
          </Text>
          {isFavourite && <Icon name="star" size={15} color="star" />}
        </View>
        <Text variant="caption" numberOfLines={2}>
          {address}
        </Text>
        <View style={styles.badges}>
          <Badge {...status} />
          {store.queueActive && <Badge label="Book entry" />}
        </View>
      </View>
      {distance ? (
        <Text variant="strong" color="primary" maxFontSizeMultiplier={1.3}>
          {distance}
        </Text>
      ) : (
        <Icon name="chevron-forward" />
      )}
    </Card>
  );
}
