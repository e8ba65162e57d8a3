import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_TTL_DAYS,
  MAX_LIST_MEMBER_COUNT,
  parseInviteCode,
} from '@bilberry/domain';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { assertAttemptAllowed, recordAttempt } from '../attempts/service.js';
import { getList, publishListUpdate, runListTransaction } from './service.js';
import {
  findInvite,
  findListInvite,
  insertInvite,
  insertMember,
  listMemberIds,
  lockInvitedList,
} from './sharingQueries.js';

// Opening the share sheet again shows the same code, which also bounds the open codes per list.
const INVITE_REUSE_HOURS = 12;

function generateInviteCode() {
  const generateCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, generateCharacter).join('');
}

export function createInvite(context, { listId, userId }) {
  return runListTransaction(context, { listId, userId }, async ({ db, clock, config }) => {
    const expiresAt = addHours(clock.now(), INVITE_TTL_DAYS * 24);
    const expiresAfter = subHours(expiresAt, INVITE_REUSE_HOURS);
    let invite = await findListInvite(db, { listId, expiresAfter });
    while (!invite) {
      invite = await insertInvite(db, { code: generateInviteCode(), listId, expiresAt });
    }
    return { ...invite, url: `${config.PUBLIC_URL}/invites/${invite.code}` };
  });
}

function getFailureLimits({ userId, ipAddress }) {
  const addressLimit = { key: `inviteFailure:${ipAddress}`, maxCount: 60, windowMinutes: 60 };
  const userLimit = { key: `inviteFailure:${userId}`, maxCount: 10, windowMinutes: 60 };
  return userId ? [userLimit, addressLimit] : [addressLimit];
}

/** Returns `{ code, listId, listName }`. An unknown `code` counts against the guessing limits. */
export async function getInvite(context, { code, userId, ipAddress }) {
  const limits = getFailureLimits({ userId, ipAddress });
  const invite = await runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    await assertAttemptAllowed(transactionContext, limits);
    const row = await findInvite(db, { code: parseInviteCode(code), now: context.clock.now() });
    if (!row) await recordAttempt(transactionContext, limits);
    return row;
  });
  if (!invite) throw new ApiError('INVITE_NOT_FOUND');
  return invite;
}

/** Adds `userId` to the invite's list and returns the list. Joining again changes nothing. */
export async function joinList(context, { code: typedCode, userId, ipAddress }) {
  const { code, listId } = await getInvite(context, { code: typedCode, userId, ipAddress });
  const now = context.clock.now();
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    await lockInvitedList(db, { code, now });
    // The previous holder of the lock may have revoked the invite.
    if (!(await findInvite(db, { code, now }))) throw new ApiError('INVITE_NOT_FOUND');

    const memberIds = await listMemberIds(db, listId);
    if (!memberIds.includes(userId)) {
      if (memberIds.length >= MAX_LIST_MEMBER_COUNT) throw new ApiError('LIST_MEMBER_LIMIT');
      await insertMember(db, { listId, userId, now });
      await publishListUpdate(transactionContext, listId);
    }
    return getList(transactionContext, { listId, userId });
  });
}
