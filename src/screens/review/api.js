import { api } from '../../utils/http/api';

export const reviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    createReview: build.mutation({
      query: (review) => ({ method: 'POST', url: '/reviews', data: review }),
    }),
  }),
});

export const { useCreateReviewMutation } = reviewApi;
