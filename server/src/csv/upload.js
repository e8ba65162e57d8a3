import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MIMEType } from 'node:util';
import { ApiError } from '../errors/ApiError.js';
import { assertByteCount } from './limits.js';

function createDecoder(contentType = 'text/csv') {
  try {
    const charset = new MIMEType(contentType).params.get('charset') ?? 'utf-8';
    return new TextDecoder(charset, { fatal: true });
  } catch {
    const reason = `must name a charset such as utf-8 or windows-1252, received ${contentType}`;
    throw new ApiError('UNSUPPORTED_MEDIA_TYPE', { parameter: 'Content-Type', reason });
  }
}

async function* decodeBody(request) {
  const decoder = createDecoder(request.headers['content-type']);
  let byteCount = 0;
  try {
    // Destroying the request would close the connection before the caller reads the error.
    for await (const chunk of request.raw.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length;
      assertByteCount(byteCount);
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    request.raw.resume();
    if (error.code === 'ECONNRESET') {
      throw new ApiError('INVALID_REQUEST', { parameter: 'body', reason: 'is incomplete' });
    }
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new ApiError('CSV_UNDECODABLE', { charset: decoder.encoding.toUpperCase() });
  }
}

/**
 * Writes the body of `request` to a temporary UTF-8 file and returns `processFile(filePath)`.
 * A slow upload therefore holds neither memory nor a transaction.
 */
export async function processUpload(request, processFile) {
  assertByteCount(Number(request.headers['content-length']));
  const directory = await mkdtemp(path.join(tmpdir(), 'bilberry-import-'));
  const filePath = path.join(directory, 'upload.csv');
  try {
    await pipeline(decodeBody(request), createWriteStream(filePath));
    return await processFile(filePath);
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 1 });
  }
}
