import { getDiscountPercent } from '@bilberry/domain';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { PriceTag } from '../PriceTag';
import { useStyles } from './styles';

/** The price tag of `promotion` in the Text `variant`, then the former price and the discount. */
export function PromotionPrice({ promotion, variant }) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const discountPercent = getDiscountPercent(promotion);
  const wasPrice = promotion.wasPrice && formatMoney(promotion.wasPrice);
  return (
    <View style={styles.row}>
      <PriceTag label={formatMoney(promotion.price)} variant={variant} />
      {wasPrice && (
        <Text variant="caption" aria-label={`was ${wasPrice}`} style={styles.wasPrice}>
          {wasPrice}
        </Text>
      )}
      {discountPercent > 0 && (
        <Text variant="label" color="error">
          −{discountPercent}%
        </Text>
      )}
    </View>
  );
}
