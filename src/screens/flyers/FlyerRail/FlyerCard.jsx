import { View } from 'react-native';
import { Card, RemoteImage, Text } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { formatValidity } from '../formatting';
import { PriceTag } from '../PriceTag';
import { useStyles } from './styles';
import { useFlyerPrefetch } from './useFlyerPrefetch';

export function FlyerCard({ flyer, storeId, today, onPress }) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const validity = formatValidity(flyer, today);
  useFlyerPrefetch({ flyerId: flyer.id, storeId });

  return (
    <Card
      isFlush
      aria-label={`${flyer.title} flyer. ${validity}`}
      onPress={onPress}
      style={styles.card}
    >
      <RemoteImage
        url={flyer.coverImageUrl}
        contentPosition="top"
        fallbackIcon="newspaper-outline"
        style={styles.cover}
      />
      {flyer.lowestPrice && (
        <PriceTag label={`from ${formatMoney(flyer.lowestPrice)}`} style={styles.price} />
      )}
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {flyer.title}
        </Text>
        <Text variant="caption">{validity}</Text>
      </View>
    </Card>
  );
}
