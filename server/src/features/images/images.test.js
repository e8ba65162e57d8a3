import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

function createCanvas(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'blue' } });
}

function uploadImage(bytes) {
  return server.admin.post('/admin/images', bytes, { headers: { 'content-type': 'image/jpeg' } });
}

async function uploadAndDownload(canvas, query = '') {
  const response = await uploadImage(await canvas.jpeg().toBuffer());
  return server.guest.get(new URL(response.json().url).pathname + query);
}

test('applies the EXIF orientation', async () => {
  const response = await uploadAndDownload(createCanvas(40, 20).withMetadata({ orientation: 6 }));

  const { width, height } = await sharp(response.rawPayload).metadata();
  assert.deepEqual({ width, height }, { width: 20, height: 40 });
});

test('removes EXIF metadata', async () => {
  const response = await uploadAndDownload(
    createCanvas(8, 8).withExif({ IFD3: { GPSLatitudeRef: 'N' } }),
  );

  assert.equal((await sharp(response.rawPayload).metadata()).exif, undefined);
});

test('serves a thumbnail at 192 pixels', async () => {
  const response = await uploadAndDownload(createCanvas(1000, 500), '?size=thumbnail');

  assert.equal((await sharp(response.rawPayload).metadata()).width, 192);
});

test('serves an image with an immutable cache header', async () => {
  const response = await uploadAndDownload(createCanvas(8, 8));

  assert.equal(response.headers['cache-control'], 'public, max-age=31536000, immutable');
});

test('rejects bytes that are not an image', async () => {
  const response = await uploadImage(Buffer.from('plain text'));

  assert.equal(response.json().code, 'INVALID_IMAGE');
});

test('rejects an image over 50 megapixels', async () => {
  const response = await uploadImage(await createCanvas(7100, 7100).jpeg().toBuffer());

  assert.equal(response.json().code, 'IMAGE_TOO_LARGE');
});

test('rejects a body over 15 MB', async () => {
  const response = await uploadImage(Buffer.alloc(15 * 1024 * 1024 + 1));

  assert.equal(response.json().message, 'body must be at most 15728640 bytes');
});

test('reads an uploaded image for the back office', async () => {
  const image = (await uploadImage(await createCanvas(9, 9).jpeg().toBuffer())).json();

  const response = await server.admin.get(`/admin/images/${image.id}`);

  assert.deepEqual(response.json(), image);
});

for (const method of ['get', 'delete']) {
  test(`answers 404 to a ${method} of an unknown image`, async () => {
    const response = await server.admin[method](`/admin/images/${'0'.repeat(32)}`);

    assert.equal(response.json().code, 'IMAGE_NOT_FOUND');
  });
}
