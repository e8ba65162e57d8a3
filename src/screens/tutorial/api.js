import { api } from '../../utils/http/api';

const tutorialApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Unlike `updateUser`, it does not store the response: it runs at sign-in beside other updates
    // of the user, and a late response would undo them on the phone.
    saveTutorialDone: build.mutation({
      query: () => ({ method: 'PATCH', url: '/me', data: { tutorialDone: true } }),
    }),
  }),
});

export const { useSaveTutorialDoneMutation } = tutorialApi;
