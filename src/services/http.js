import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl) {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // A 200 that is not JSON, such as a Wi-Fi sign-in page, must fail rather than become data.
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
}
