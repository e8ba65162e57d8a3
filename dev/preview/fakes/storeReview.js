/** Records `openReviewPage` calls. */
export function createFakeStoreReview(device) {
  return {
    storeName: 'the App Store',
    openReviewPage: async () => device.recordCall('openReviewPage'),
  };
}
