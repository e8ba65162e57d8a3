import { createInvalidationListener } from '../../utils/socket/listeners';
import { RedemptionDetail } from './RedemptionDetail';
import { RewardDetail } from './RewardDetail';
import { Rewards } from './Rewards';
import { redemptionRequestsSlice } from './slice';

const signInPrompt = {
  title: 'Rewards',
  icon: 'gift-outline',
  hint: 'Earn points on every shop and swap them for rewards.',
};

export const rewardsFeature = {
  routes: [
    { name: 'Rewards', path: 'rewards', component: Rewards, signInPrompt },
    { name: 'RewardDetail', path: 'rewards/:rewardId', component: RewardDetail, signInPrompt },
    {
      name: 'RedemptionDetail',
      path: 'redemptions/:redemptionId',
      component: RedemptionDetail,
      signInPrompt,
    },
  ],
  persistedSlices: [{ slice: redemptionRequestsSlice }],
  listeners: [createInvalidationListener('redemption:confirmed', ['Redemptions'])],
};
