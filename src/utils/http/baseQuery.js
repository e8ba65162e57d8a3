import { selectToken, sessionExpired } from '../session/slice';

const TIMEOUT_ERROR = {
  code: 'TIMEOUT',
  message: 'The connection is too slow to get an answer.',
  isRetryable: true,
};
const NETWORK_ERROR = {
  code: 'NETWORK_ERROR',
  message: "We can't reach Bilberry. Check your connection.",
  isRetryable: true,
};
const SESSION_ENDED_ERROR = {
  code: 'SESSION_ENDED',
  message: 'You have been signed out.',
  isRetryable: false,
};
export const UNEXPECTED_ERROR = {
  code: 'UNEXPECTED_ERROR',
  message: 'Something went wrong. Please try again.',
  isRetryable: true,
};

function describeError({ response, code }) {
  if (!response) return code === 'ETIMEDOUT' ? TIMEOUT_ERROR : NETWORK_ERROR;
  const { status, data } = response;
  // A proxy or a captive portal answers without the API's error body.
  if (!data?.code) return { ...UNEXPECTED_ERROR, status };
  return { ...data, status, isRetryable: status >= 500 || data.code === 'RATE_LIMITED' };
}

/**
 * Sends the Axios `request` with the session token. It returns `{ data }`, where `data` is null for
 * a 204, or `{ error: { code, message, isRetryable, status?, details? } }`.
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
    result = { error: describeError(error) };
  }

  // A late response must neither show the previous user's data nor end the next user's session.
  if (token && token !== selectToken(getState())) return { error: SESSION_ENDED_ERROR };
  if (token && result.error?.status === 401) dispatch(sessionExpired());
  return result;
}
