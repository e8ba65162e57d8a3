import { selectToken, sessionExpired } from '../session/slice';
import { convertAxiosError, SESSION_ENDED_ERROR } from './errors';

/**
 * Sends the Axios `request` with the session token. It returns `{ data }`, where `data` is null for
 * a 204, or `{ error }`; see errors.js.
 */
export async function sendRequest(
  request,
  { dispatch, getState, extra: services, signal },
  extraOptions,
) {
  const token = selectToken(getState());
  const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };

  let result;
  try {
    const response = await services.http.request({ ...request, headers, signal });
    result = { data: response.status === 204 ? null : response.data, meta: extraOptions };
  } catch (error) {
    result = { error: convertAxiosError(error) };
  }

  // A late response must neither show the previous user's data nor end the next user's session.
  if (token && token !== selectToken(getState())) return { error: SESSION_ENDED_ERROR };
  if (token && result.error?.status === 401) dispatch(sessionExpired());
  return result;
}
