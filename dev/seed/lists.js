export async function seedLists() {}
