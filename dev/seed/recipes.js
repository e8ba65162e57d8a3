export async function seedRecipes() {}
