export async function seedProducts() {
  return [];
}
