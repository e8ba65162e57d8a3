import { RateApp } from './RateApp';
import { reviewSlice } from './slice';

export const reviewFeature = {
  routes: [{ name: 'RateApp', path: 'rate', component: RateApp }],
  persistedSlices: [{ slice: reviewSlice }],
};
