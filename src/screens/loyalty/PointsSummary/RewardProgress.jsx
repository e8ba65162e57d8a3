import { countMissingPoints, findNextReward } from '@bilberry/domain';
import { useNavigation } from '@react-navigation/native';
import { ProgressBar, Text, Touchable } from '../../../components';
import { useRewards } from '../../rewards/api';
import { formatPoints } from '../formatting';
import { useStyles } from './styles';

function describeProgress(rewards, pointsBalance) {
  const nextReward = findNextReward(rewards, pointsBalance);
  if (!nextReward) return { fraction: 1, label: 'You have enough for any reward' };
  const missingPoints = countMissingPoints(nextReward, pointsBalance);
  return {
    fraction: pointsBalance / nextReward.pointsCost,
    label: `${nextReward.name} · ${formatPoints(missingPoints)} to go`,
  };
}

export function RewardProgress({ pointsBalance }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { rewards } = useRewards();
  if (!rewards?.length) return null;

  const { fraction, label } = describeProgress(rewards, pointsBalance);
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Rewards')}
      style={styles.progress}
    >
      <ProgressBar isOnBrand label="Progress to your next reward" fraction={fraction} />
      <Text variant="caption" color="onBrand" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}
