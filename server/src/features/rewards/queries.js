const REWARD_COLUMNS = 'id, reward_code, name, description, points_cost, image_url, active';

export function upsertReward(db, { rewardCode, name, description, pointsCost, imageUrl, active }) {
  return db.queryRow(
    `INSERT INTO rewards (reward_code, name, description, points_cost, image_url, active)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (reward_code) DO UPDATE
     SET name = $2, description = $3, points_cost = $4, image_url = $5, active = $6
     RETURNING ${REWARD_COLUMNS}`,
    [rewardCode, name, description, pointsCost, imageUrl, active],
  );
}

export function deactivateReward(db, rewardCode) {
  return db.queryRow('UPDATE rewards SET active = false WHERE reward_code = $1 RETURNING id', [
    rewardCode,
  ]);
}

export function findRewardByCode(db, rewardCode) {
  return db.queryRow(`SELECT ${REWARD_COLUMNS} FROM rewards WHERE reward_code = $1`, [rewardCode]);
}

export function findActiveReward(db, rewardId) {
  return db.queryRow(`SELECT ${REWARD_COLUMNS} FROM rewards WHERE id = $1 AND active`, [rewardId]);
}

export function listRewards(db, { after, limit }) {
  return db.query(
    `SELECT ${REWARD_COLUMNS} FROM rewards WHERE reward_code > $1 ORDER BY reward_code LIMIT $2`,
    [after?.rewardCode ?? '', limit],
  );
}

export function listActiveRewards(db) {
  return db.query(`SELECT ${REWARD_COLUMNS} FROM rewards WHERE active ORDER BY points_cost, name`);
}
