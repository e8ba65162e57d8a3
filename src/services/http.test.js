import { mockNativeNetworking } from '../testing/nativeNetworking';

/** Axios looks for XMLHttpRequest when it loads, so it is required after the mock is installed. */
function createClient(response) {
  const requests = mockNativeNetworking(response);
  return { http: require('./http').createHttpClient('https://api.bilberry.example'), requests };
}

test('parses a JSON body', async () => {
  const { http } = createClient({ status: 200, text: '{"currency":"EUR"}' });

  expect((await http.get('/config')).data).toEqual({ currency: 'EUR' });
});

test('accepts a response without a body', async () => {
  const { http } = createClient({ status: 204 });

  expect((await http.delete('/me')).status).toBe(204);
});

test('parses the body of a refusal', async () => {
  const { http } = createClient({ status: 409, text: '{"code":"SLOT_FULL"}' });

  await expect(http.post('/queue-bookings')).rejects.toMatchObject({
    response: { data: { code: 'SLOT_FULL' } },
  });
});

test('rejects the HTML of a captive portal', async () => {
  const { http } = createClient({ status: 200, text: '<html></html>' });

  await expect(http.get('/config')).rejects.toMatchObject({ code: 'ERR_BAD_RESPONSE' });
});

test('gives the native request a timeout of 15 s', async () => {
  const { http, requests } = createClient({ status: 204 });

  await http.get('/config');

  expect(requests[0].timeout).toBe(15_000);
});

test('reports a timeout as ETIMEDOUT', async () => {
  const { http } = createClient({ isTimedOut: true });

  await expect(http.get('/config')).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('sends an ArrayBuffer as its bytes', async () => {
  const { http, requests } = createClient({ status: 204 });

  await http.put('/recipes/1/photo', Uint8Array.of(0xff, 0xd8, 0xff).buffer);

  expect(requests[0].body.base64).toBe('/9j/');
});
