import { View } from 'react-native';
import { RemoteImage, Text } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { formatNumber } from '../../../utils/formatting';
import { useStyles } from './styles';

export function ReceiptLine({ line }) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const { desc, qty = 1, total, discount, imageUrl } = line;
  return (
    <View accessible style={styles.line}>
      <RemoteImage
        url={imageUrl}
        size="thumbnail"
        fallbackIcon={Number(total) < 0 ? 'pricetag-outline' : 'basket-outline'}
        contentFit="contain"
        style={styles.image}
      />
      <View style={styles.texts}>
        <Text variant="strong">{desc}</Text>
        {qty !== 1 && <Text variant="caption">×{formatNumber(qty)}</Text>}
      </View>
      <View style={styles.figures}>
        <Text variant="strong">{formatMoney(total)}</Text>
        {Number(discount) > 0 && (
          <Text variant="small" color="success">
            Saved {formatMoney(discount)}
          </Text>
        )}
      </View>
    </View>
  );
}
