import { api } from '../http/api';
import { isSessionEnd } from './slice';
import { SESSION_TOKEN_KEY } from './thunks';

export const sessionEndListener = {
  matcher: isSessionEnd,
  async effect(action, { dispatch, extra: services }) {
    dispatch(api.util.resetApiState());
    await services.secureStorage.removeItem(SESSION_TOKEN_KEY);
  },
};
