import { countMissingPoints } from '@bilberry/domain';
import { Badge, ProgressBar, Text } from '../../components';
import { formatNumber } from '../../utils/formatting';

export function Affordability({ reward, pointsBalance }) {
  const missingPoints = countMissingPoints(reward, pointsBalance);
  if (missingPoints === 0) return <Badge tone="success" label="Enough points" />;
  return (
    <>
      <ProgressBar label="Progress to this reward" fraction={pointsBalance / reward.pointsCost} />
      <Text variant="small">{formatNumber(missingPoints)} more to go</Text>
    </>
  );
}
