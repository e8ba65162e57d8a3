export const REDEMPTION_TTL_DAYS = 14;

/** Returns how many points `pointsBalance` lacks for `reward`, which is 0 if it is redeemable. */
export function countMissingPoints(reward, pointsBalance) {
  return Math.max(reward.pointsCost - pointsBalance, 0);
}

/** Returns the cheapest of `rewards` that `pointsBalance` does not cover, if any. */
export function findNextReward(rewards, pointsBalance) {
  return rewards
    .filter((reward) => countMissingPoints(reward, pointsBalance) > 0)
    .sort((left, right) => left.pointsCost - right.pointsCost)[0];
}
