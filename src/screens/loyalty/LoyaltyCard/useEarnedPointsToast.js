import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useIsScreenActive } from '../../../utils/hooks/useIsScreenActive';
import { useSocketEvent } from '../../../utils/socket/useSocketEvent';
import { formatPoints } from '../formatting';

/** While the screen is active, announces the points of each new purchase and offers its receipt. */
export function useEarnedPointsToast() {
  const isScreenActive = useIsScreenActive();
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useServices();

  useSocketEvent('loyalty:changed', ({ purchaseId, points }) => {
    if (!isScreenActive || !purchaseId || points === 0) return;
    haptics.signalSuccess();
    showToast({
      message: `You earned ${formatPoints(points)}`,
      action: { label: 'Receipt', onPress: () => navigation.navigate('Receipt', { purchaseId }) },
    });
  });
}
