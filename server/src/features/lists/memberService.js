import { ApiError } from '../../errors/ApiError.js';
import {
  assertListOwner,
  emitListChanged,
  publishListDeletion,
  publishListUpdate,
  runListTransaction,
} from './service.js';
import { deleteListInvites, deleteMember } from './sharingQueries.js';

/** Ownership passes to the member who joined first. A list without members is deleted. */
async function endMembership(context, list, userId) {
  const listId = list.id;
  const successor = list.members.find((member) => member.userId !== userId);
  if (!successor) {
    await publishListDeletion(context, listId);
    return;
  }
  await deleteMember(context.db, { listId, userId });
  const ownerId = list.ownerId === userId ? successor.userId : list.ownerId;
  await publishListUpdate(context, listId, { ownerId });
  emitListChanged(context, [userId], { listId });
}

export function leaveList(context, { listId, userId }) {
  return runListTransaction(context, { listId, userId }, (transactionContext, list) =>
    endMembership(transactionContext, list, userId),
  );
}

/** Also revokes the open invites, with which `memberId` could join again. */
export function removeMember(context, { listId, userId, memberId }) {
  return runListTransaction(context, { listId, userId }, async (transactionContext, list) => {
    assertListOwner(list, userId);
    const member = list.members.find((candidate) => candidate.userId === memberId.toLowerCase());
    if (!member) throw new ApiError('LIST_MEMBER_NOT_FOUND', { userId: memberId });
    await deleteListInvites(transactionContext.db, listId);
    await endMembership(transactionContext, list, member.userId);
  });
}
