export function createFakeStoreReview() {
  return {};
}
