import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ButtonRow,
  Screen,
  SectionTitle,
  Text,
  useConfirmation,
  useToast,
} from '../../../components';
import { useSubmission } from '../../../utils/http/useSubmission';
import { openTab } from '../../../utils/navigation';
import { selectUser, signedOut } from '../../../utils/session/slice';
import { useGetListsQuery, useLeaveListMutation } from '../../lists/api';
import { useLoyaltyCard } from '../../loyalty/useLoyaltyCard';
import { useDeleteAccountMutation } from '../api';
import { DeletedData } from './DeletedData';
import { buildDeletionDialog, buildHandoverDialog } from './dialogs';
import { SharedLists } from './SharedLists';

export function DeleteAccount({ navigation }) {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const user = useSelector(selectUser);
  const cardQuery = useLoyaltyCard();
  const listsQuery = useGetListsQuery();
  const [leaveList] = useLeaveListMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  const pointsBalance = cardQuery.data?.pointsBalance;
  const sharedLists =
    listsQuery.data?.items.filter((list) => list.ownerId === user.id && list.memberCount > 1) ?? [];
  // The confirmation must not understate the loss, so a cached copy is not enough.
  const isUpToDate = [cardQuery, listsQuery].every(({ status }) => status === 'fulfilled');

  const handover = useSubmission(async (list) => {
    await leaveList(list.id).unwrap();
    await listsQuery.refetch();
    showToast({ message: `“${list.name}” has a new owner` });
  });
  const deletion = useSubmission(async () => {
    await deleteAccount().unwrap();
    openTab(navigation, 'Home');
    dispatch(signedOut());
    showToast({ message: 'Your account has been deleted' });
  });

  async function confirmHandover(list) {
    if (await requestConfirmation(buildHandoverDialog(list))) await handover.submit(list);
  }

  async function confirmDeletion() {
    const dialog = buildDeletionDialog({ pointsBalance, sharedLists });
    if (await requestConfirmation(dialog)) await deletion.submit();
  }

  const footer = (
    <ButtonRow>
      <Button label="Keep account" variant="outlined" onPress={() => navigation.goBack()} />
      <Button
        label="Delete account"
        variant="danger"
        disabled={!isUpToDate || handover.isPending}
        isPending={deletion.isPending}
        onPress={confirmDeletion}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title="Delete my account"
      requests={[deletion, handover, cardQuery, listsQuery]}
      footer={footer}
    >
      {sharedLists.length > 0 && <SharedLists lists={sharedLists} onHandOver={confirmHandover} />}
      <SectionTitle title="What you will lose" />
      <DeletedData pointsBalance={pointsBalance} />
      <Text variant="caption">
        We keep receipts and payments for our accounts, with nothing that links them to you. You can
        still get a refund with your paper receipt.
      </Text>
    </Screen>
  );
}
