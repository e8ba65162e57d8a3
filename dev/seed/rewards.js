export async function seedRewards() {}
