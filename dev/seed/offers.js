export async function seedOffers() {}
