import { countMissingPoints } from '@bilberry/domain';
import { useSelector } from 'react-redux';
import { Button, Text } from '../../../components';
import { selectIsOnline } from '../../../utils/appStatus';
import { formatCount } from '../../../utils/formatting';

function getButtonState({ reward, card, request, isOnline }) {
  if (request.isPending) return {};
  if (!isOnline) return { isDisabled: true, hint: 'Redeeming needs a connection.' };
  // The unresolved request may have spent the points already, so the balance does not apply.
  if (request.isUnresolved) {
    return { hint: 'Tap Redeem to finish your last try. Your points are only spent once.' };
  }
  if (!card) return { isDisabled: true };

  const missingPoints = countMissingPoints(reward, card.pointsBalance);
  if (missingPoints === 0) return {};
  return { isDisabled: true, hint: `You need ${formatCount(missingPoints, 'more point')}.` };
}

export function RedeemFooter({ reward, card, request }) {
  const isOnline = useSelector(selectIsOnline);
  const { isDisabled, hint } = getButtonState({ reward, card, request, isOnline });
  return (
    <>
      {hint && (
        <Text variant="caption" isCentered>
          {hint}
        </Text>
      )}
      <Button
        label="Redeem"
        icon="gift-outline"
        disabled={isDisabled}
        isPending={request.isPending}
        onPress={() => request.submit(reward)}
      />
    </>
  );
}
