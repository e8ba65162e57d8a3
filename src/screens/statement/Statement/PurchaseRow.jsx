import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Text, Touchable } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { formatClockTime } from '../../../utils/formatting';
import { formatPointsChange } from '../../loyalty/formatting';
import { formatPurchaseDay } from '../formatting';
import { useStyles } from './styles';

export const PurchaseRow = memo(function PurchaseRow({ purchase }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const netPoints = purchase.points - purchase.refundedPoints;
  return (
    <Touchable
      onPress={() => navigation.navigate('Receipt', { purchaseId: purchase.id })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {purchase.storeName}
        </Text>
        <Text variant="caption">
          {formatPurchaseDay(purchase.storeDate)} · {formatClockTime(purchase.storeTime)}
        </Text>
        {Number(purchase.refundedAmount) > 0 && (
          <Badge tone="warning" label={`${formatMoney(purchase.refundedAmount)} refunded`} />
        )}
      </View>
      <View style={styles.figures}>
        <Text variant="strong">{formatMoney(purchase.amount)}</Text>
        <Text variant="small" color={netPoints > 0 ? 'success' : 'onSurfaceVariant'}>
          {formatPointsChange(netPoints)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
    </Touchable>
  );
});
