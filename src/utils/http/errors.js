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
export const SESSION_ENDED_ERROR = {
  code: 'SESSION_ENDED',
  message: 'You have been signed out.',
  isRetryable: false,
};
export const UNEXPECTED_ERROR = {
  code: 'UNEXPECTED_ERROR',
  message: 'Something went wrong. Please try again.',
  isRetryable: true,
};

/** Converts an Axios error to `{ code, message, isRetryable, status?, details? }`. */
export function convertAxiosError({ response, code }) {
  if (!response) return code === 'ETIMEDOUT' ? TIMEOUT_ERROR : NETWORK_ERROR;
  const { status, data } = response;
  // A proxy or a captive portal answers without the API's error body.
  if (!data?.code) return { ...UNEXPECTED_ERROR, status };
  return { ...data, status, isRetryable: status >= 500 || data.code === 'RATE_LIMITED' };
}

export function isConnectionError(error) {
  return error?.code === NETWORK_ERROR.code || error?.code === TIMEOUT_ERROR.code;
}

/** Returns true for a 404 from the API itself, rather than from a proxy. */
export function isNotFoundError(error) {
  return error?.status === 404 && !error.isRetryable;
}

/** The `catch` handler of a deletion, whose retry gets a 404 if the first response was lost. */
export function ignoreNotFoundError(error) {
  if (!isNotFoundError(error)) throw error;
}
