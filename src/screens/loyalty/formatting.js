import { formatCount } from '../../utils/formatting';

export function formatPoints(points) {
  return formatCount(points, 'point');
}

/** Returns, for example, "+42 points" or "−500 points". */
export function formatPointsChange(points) {
  if (points === 0) return 'No points';
  return `${points > 0 ? '+' : '−'}${formatPoints(Math.abs(points))}`;
}
