import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button, EmptyState, RowCard, SettingsRow, Text } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useMoneyFormatter } from '../../../utils/config';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { formatPoints } from '../../loyalty/formatting';
import { formatCardName } from '../formatting';
import { PAYMENT_STATUSES } from '../paymentStatuses';

function PointsRow({ purchaseId, points }) {
  const navigation = useNavigation();
  const title = purchaseId && `You earned ${formatPoints(points)}`;
  useAnnouncement(title);

  if (!purchaseId) {
    return (
      <SettingsRow
        icon="star-outline"
        title="Your points are on their way"
        hint="They arrive with your receipt."
      />
    );
  }
  return (
    <SettingsRow
      icon="star"
      tone="success"
      title={title}
      hint="View receipt"
      onPress={() => navigation.navigate('Receipt', { purchaseId })}
    />
  );
}

function ApprovalDetails({ payment }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  useEffect(() => {
    haptics.signalSuccess();
  }, [haptics]);

  return (
    <>
      <RowCard>
        <SettingsRow
          icon="storefront-outline"
          title={payment.storeName}
          hint={formatCardName(payment.card)}
        />
        <PointsRow purchaseId={payment.purchaseId} points={payment.points} />
      </RowCard>
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
}

export function PaymentOutcome({ payment, action }) {
  const formatMoney = useMoneyFormatter();
  const amountText = formatMoney(payment.amount);
  const { icon, tone, title, hint } = PAYMENT_STATUSES[payment.status];
  useAnnouncement(`${title}, ${amountText}`);

  return (
    <>
      <EmptyState icon={icon} tone={tone} title={title} hint={hint}>
        <Text variant="display">{amountText}</Text>
      </EmptyState>
      {payment.status === 'approved' && <ApprovalDetails payment={payment} />}
      {action && <Button {...action} />}
    </>
  );
}
