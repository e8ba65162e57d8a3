import { useDispatch } from 'react-redux';
import { useConfirmation } from '../../../components';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useRemoveListMemberMutation } from '../api';
import { syncList } from '../store/sync';

export function useMemberRemoval(listId) {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const [removeMember] = useRemoveListMemberMutation();

  const memberRemoval = useSubmission(async (userId) => {
    await removeMember({ listId, userId }).unwrap();
    await dispatch(syncList(listId, { isForced: true }));
  });

  async function confirmMemberRemoval({ userId, displayName }) {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${displayName || 'this member'}?`,
      message: 'The list will disappear from their phone, and open invites will stop working.',
      icon: 'person-remove-outline',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await memberRemoval.submit(userId);
  }

  return { memberRemoval, confirmMemberRemoval };
}
