import * as Linking from 'expo-linking';
import * as StoreReview from 'expo-store-review';
import { Platform } from 'react-native';

const { storeName, reviewQuery } = Platform.select({
  ios: { storeName: 'the App Store', reviewQuery: 'action=write-review' },
  android: { storeName: 'Google Play', reviewQuery: 'showAllReviews=true' },
});

export const storeReview = {
  storeName,

  /**
   * Opens the app's review page. The system's own prompt has a quota and may show nothing, so it
   * serves only an iOS build without APP_STORE_URL.
   */
  async openReviewPage() {
    const url = StoreReview.storeUrl();
    if (!url) return StoreReview.requestReview();
    return Linking.openURL(`${url}${url.includes('?') ? '&' : '?'}${reviewQuery}`);
  },
};
