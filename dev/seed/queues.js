export async function seedQueues() {}
