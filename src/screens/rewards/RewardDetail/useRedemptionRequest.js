import { REDEMPTION_TTL_DAYS } from '@bilberry/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirmation } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useSubmission } from '../../../utils/http/useSubmission';
import { selectUser } from '../../../utils/session/slice';
import { formatPoints } from '../../loyalty/formatting';
import { useCreateRedemptionMutation } from '../api';
import { redemptionRequested, redemptionResolved, selectUnresolvedRedemptionId } from '../slice';

// The server recognises a replay before it raises one of these, so no attempt has spent points.
const REFUSAL_CODES = [
  'IDEMPOTENCY_CONFLICT',
  'INSUFFICIENT_POINTS',
  'REWARD_COST_CHANGED',
  'REWARD_NOT_FOUND',
];

/**
 * Returns the submission that redeems a reward. `isUnresolved` is true while the outcome of an
 * earlier request for `rewardId` is unknown; `submit(reward)` then repeats that request.
 */
export function useRedemptionRequest(rewardId) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const { generateUuid, haptics } = useServices();
  const [createRedemption] = useCreateRedemptionMutation();
  const userId = useSelector(selectUser).id;
  const unresolvedId = useSelector((state) =>
    selectUnresolvedRedemptionId(state, { userId, rewardId }),
  );

  async function sendRequest(id, reward) {
    try {
      await createRedemption({ id, reward }).unwrap();
    } catch (error) {
      if (REFUSAL_CODES.includes(error.code)) dispatch(redemptionResolved(id));
      throw error;
    }
    haptics.signalSuccess();
    // RedemptionDetail resolves the request once it has shown the redemption.
    if (navigation.isFocused()) navigation.replace('RedemptionDetail', { redemptionId: id });
  }

  const submission = useSubmission(async (reward) => {
    if (unresolvedId) return sendRequest(unresolvedId, reward);

    const isConfirmed = await requestConfirmation({
      icon: 'gift-outline',
      title: `Spend ${formatPoints(reward.pointsCost)}?`,
      message: `${reward.name} will be yours to collect for ${REDEMPTION_TTL_DAYS} days.`,
      confirmLabel: 'Spend points',
    });
    if (!isConfirmed) return undefined;
    const id = generateUuid();
    dispatch(redemptionRequested({ id, userId, rewardId }));
    return sendRequest(id, reward);
  });

  return { ...submission, isUnresolved: unresolvedId !== undefined };
}
