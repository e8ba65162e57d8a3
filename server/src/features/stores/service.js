import { tzOffset } from '@date-fns/tz';
import { ApiError } from '../../errors/ApiError.js';
import { upsertStore } from './queries.js';
import { addUtcOffsets } from './utcOffsets.js';

export async function publishStore({ db, clock }, store) {
  if (Number.isNaN(tzOffset(store.timezone, clock.now()))) {
    const reason = `must be an IANA time zone such as Europe/Rome, received ${store.timezone}`;
    throw new ApiError('INVALID_REQUEST', { parameter: 'timezone', reason });
  }
  return addUtcOffsets(await upsertStore(db, store), clock.now());
}
