import * as Linking from 'expo-linking';
import * as StoreReview from 'expo-store-review';
import { Platform } from 'react-native';
import { storeReview } from './storeReview';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-store-review', () => ({ storeUrl: jest.fn(), requestReview: jest.fn() }));

const { storeUrl, expectedUrl } = Platform.select({
  ios: {
    storeUrl: 'https://apps.apple.com/app/id1',
    expectedUrl: 'https://apps.apple.com/app/id1?action=write-review',
  },
  android: {
    storeUrl: 'https://play.google.com/store/apps/details?id=app',
    expectedUrl: 'https://play.google.com/store/apps/details?id=app&showAllReviews=true',
  },
});

beforeEach(() => {
  jest.clearAllMocks();
  StoreReview.storeUrl.mockReturnValue(storeUrl);
});

test("opens the review page of the platform's store", async () => {
  await storeReview.openReviewPage();

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('requests the system prompt when the build has no store URL', async () => {
  StoreReview.storeUrl.mockReturnValue(null);

  await storeReview.openReviewPage();

  expect(StoreReview.requestReview).toHaveBeenCalledTimes(1);
});

test('rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(storeReview.openReviewPage()).rejects.toThrow('No activity found');
});
