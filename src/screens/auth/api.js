import { api } from '../../utils/http/api';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation({
      query: (email) => ({ method: 'POST', url: '/auth/codes', data: { email } }),
    }),
    verifyCode: build.mutation({
      query: ({ challengeId, verificationCode }) => ({
        method: 'POST',
        url: '/auth/sessions',
        data: { challengeId, verificationCode },
      }),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authApi;
