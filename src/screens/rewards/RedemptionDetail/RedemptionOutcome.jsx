import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components';

const COLLECTED_OUTCOME = {
  icon: 'checkmark',
  tone: 'success',
  title: 'Enjoy your reward',
  hint: 'Every shop earns points towards the next one.',
};

const FAILED_OUTCOME = {
  icon: 'refresh-outline',
  title: 'This code no longer works',
  hint: 'You can spend the points on any other reward.',
};

/** Replaces the code of a redemption that can no longer be collected. */
export function RedemptionOutcome({ status }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...(status === 'confirmed' ? COLLECTED_OUTCOME : FAILED_OUTCOME)}
      action={{ label: 'See all rewards', onPress: () => navigation.popTo('Rewards') }}
    />
  );
}
