import { GOOD_MATCH_SCORE } from '@bilberry/domain';
import { Badge } from '../../components';

export function MatchBadge({ matchedCount, ingredientCount }) {
  if (!matchedCount) return null;
  const isGoodMatch = matchedCount / ingredientCount >= GOOD_MATCH_SCORE;
  return (
    <Badge
      label={`You have ${matchedCount} of ${ingredientCount}`}
      tone={isGoodMatch ? 'success' : 'primary'}
    />
  );
}
