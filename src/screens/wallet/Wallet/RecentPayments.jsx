import { toMinorUnits } from '@bilberry/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RowCard, SectionTitle, SettingsRow, Text } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { formatInstant } from '../../../utils/formatting';
import { formatCardName } from '../formatting';
import { PAYMENT_STATUSES } from '../paymentStatuses';
import { useStyles } from './styles';

function PaymentRow({ payment }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const { purchaseId, refundedAmount } = payment;
  const { label, tone } = PAYMENT_STATUSES[payment.status];
  const isRefunded = toMinorUnits(refundedAmount) > 0;

  return (
    <SettingsRow
      icon={purchaseId ? 'receipt-outline' : 'storefront-outline'}
      title={payment.storeName}
      hint={`${formatInstant(payment.createdAt, 'dayMonth')} · ${formatCardName(payment.card)}`}
      onPress={purchaseId ? () => navigation.navigate('Receipt', { purchaseId }) : undefined}
      control={
        <View style={styles.amount}>
          <Text variant="strong">{formatMoney(payment.amount)}</Text>
          <Text variant="small" color={tone}>
            {isRefunded ? `${formatMoney(refundedAmount)} refunded` : label}
          </Text>
        </View>
      }
    />
  );
}

export function RecentPayments({ payments }) {
  return (
    <>
      <SectionTitle title="Recent payments" />
      <RowCard>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowCard>
    </>
  );
}
