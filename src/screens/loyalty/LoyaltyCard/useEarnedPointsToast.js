import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useSocketEvent } from '../../../utils/socket/useSocketEvent';
import { formatPoints } from '../formatting';

/** While `isEnabled`, announces the points of each new purchase and offers its receipt. */
export function useEarnedPointsToast(isEnabled) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useServices();

  useSocketEvent('loyalty:changed', ({ purchaseId, points }) => {
    if (!isEnabled || !purchaseId || points === 0) return;
    haptics.signalSuccess();
    showToast({
      message: `You earned ${formatPoints(points)}`,
      action: { label: 'Receipt', onPress: () => navigation.navigate('Receipt', { purchaseId }) },
    });
  });
}
