import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useConfirmation } from '../../../components';
import { formatCount } from '../../../utils/formatting';
import { ignoreNotFoundError } from '../../../utils/http/errors';
import { useSubmission } from '../../../utils/http/useSubmission';
import { openTab } from '../../../utils/navigation';
import { useDeleteListMutation, useLeaveListMutation } from '../api';
import { listRemoved } from '../store/actions';
import { selectUserId } from '../store/selectors';
import { flushList } from '../store/sync';

function describeLeaving(list, userId) {
  const successor = list.members.find((member) => member.userId !== userId);
  const transfer = `${successor.displayName || 'The member who joined first'} will become its owner. `;
  return `${list.ownerId === userId ? transfer : ''}You will need a new invite to see it again.`;
}

function describeDeletion({ items, members }) {
  const scope = members.length > 1 ? 'for everyone on it' : 'for good';
  return `The list and its ${formatCount(items.length, 'item')} will be deleted ${scope}.`;
}

/** Returns the confirmed actions that end the user's membership, and their `listRemoval` request. */
export function useListRemoval(list) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const userId = useSelector(selectUserId);
  const [leaveList] = useLeaveListMutation();
  const [deleteList] = useDeleteListMutation();

  const listRemoval = useSubmission(async (sendRemoval) => {
    await dispatch(flushList(list.id));
    await sendRemoval(list.id).unwrap().catch(ignoreNotFoundError);
    dispatch(listRemoved({ listId: list.id }));
    if (navigation.isFocused()) openTab(navigation, 'Lists');
  });

  async function confirmRemoval(sendRemoval, dialog) {
    const title = `${dialog.confirmLabel} “${list.name}”?`;
    if (await requestConfirmation({ ...dialog, title, isDestructive: true })) {
      await listRemoval.submit(sendRemoval);
    }
  }

  return {
    listRemoval,
    confirmLeaving: () =>
      confirmRemoval(leaveList, {
        message: describeLeaving(list, userId),
        icon: 'exit-outline',
        confirmLabel: 'Leave',
      }),
    confirmDeletion: () =>
      confirmRemoval(deleteList, {
        message: describeDeletion(list),
        icon: 'trash-outline',
        confirmLabel: 'Delete',
      }),
  };
}
