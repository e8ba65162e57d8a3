import { Button, Card, Screen, Text, useConfirmation } from '../../../components';
import { useFullBrightness } from '../../../utils/hooks/useFullBrightness';
import { useNow } from '../../../utils/hooks/useNow';
import { useSubmission } from '../../../utils/http/useSubmission';
import { Barcode } from '../../loyalty/Barcode';
import { formatPoints } from '../../loyalty/formatting';
import { useCancelRedemptionMutation } from '../api';
import { MissingItemFallback } from '../MissingItemFallback';
import { RedemptionCard } from '../RedemptionCard';
import { isCollectable } from '../redemptionStatus';
import { RedemptionOutcome } from './RedemptionOutcome';
import { useRedemption } from './useRedemption';

export function RedemptionDetail({ route }) {
  const { redemptionId } = route.params;
  const now = useNow();
  const requestConfirmation = useConfirmation();
  const { query, redemption } = useRedemption(redemptionId);
  const [cancelRedemption] = useCancelRedemptionMutation();
  const cancellation = useSubmission(() => cancelRedemption(redemptionId).unwrap());
  const isLoaded = redemption !== undefined;
  const hasCode = isLoaded && isCollectable(redemption, now);
  useFullBrightness(hasCode);

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      icon: 'gift-outline',
      title: 'Cancel this reward?',
      message: `The code stops working, and you get ${formatPoints(redemption.points)} back.`,
      cancelLabel: 'Keep it',
      confirmLabel: 'Yes, cancel',
      isDestructive: true,
    });
    if (isConfirmed) await cancellation.submit();
  }

  return (
    <Screen title="Your reward" requests={[cancellation, query]} onRefresh={query.refetch}>
      {isLoaded ? (
        <RedemptionCard redemption={redemption} now={now} />
      ) : (
        <MissingItemFallback query={query} />
      )}
      {hasCode && (
        <>
          <Card isFlush>
            <Barcode digits={redemption.redemptionCode} label="Collection code" />
          </Card>
          <Text color="onSurfaceVariant" isCentered>
            Show this code at the checkout in any store. It works without a connection.
          </Text>
          <Button
            variant="dangerOutlined"
            label="Cancel reward"
            isPending={cancellation.isPending}
            onPress={confirmCancellation}
          />
        </>
      )}
      {isLoaded && !hasCode && <RedemptionOutcome status={redemption.status} />}
    </Screen>
  );
}
