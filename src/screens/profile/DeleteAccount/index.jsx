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
import {
  useDeleteAccountMutation,
  useGetDeletionSummaryQuery,
  useHandOverListMutation,
} from '../api';
import { DeletedData } from './DeletedData';
import { buildDeletionDialog, buildHandoverDialog } from './dialogs';
import { SharedLists } from './SharedLists';

export function DeleteAccount({ navigation }) {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const query = useGetDeletionSummaryQuery(useSelector(selectUser).id);
  const summary = query.data;
  const [handOverList] = useHandOverListMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  const handover = useSubmission(async (list) => {
    await handOverList(list.id).unwrap();
    showToast({ message: `“${list.name}” has a new owner.` });
  });
  const deletion = useSubmission(async () => {
    await deleteAccount().unwrap();
    openTab(navigation, 'Home');
    dispatch(signedOut());
    showToast({ message: 'Your account has been deleted.' });
  });

  async function confirmHandover(list) {
    if (await requestConfirmation(buildHandoverDialog(list))) await handover.submit(list);
  }

  async function confirmDeletion() {
    if (await requestConfirmation(buildDeletionDialog(summary))) await deletion.submit();
  }

  const footer = (
    <ButtonRow>
      <Button label="Keep account" variant="outlined" onPress={() => navigation.goBack()} />
      <Button
        label="Delete account"
        variant="danger"
        disabled={!summary || query.isFetching || handover.isPending}
        isPending={deletion.isPending}
        onPress={confirmDeletion}
      />
    </ButtonRow>
  );

  return (
    <Screen title="Delete my account" requests={[deletion, handover, query]} footer={footer}>
      {summary?.sharedLists.length > 0 && (
        <SharedLists lists={summary.sharedLists} onHandOver={confirmHandover} />
      )}
      <SectionTitle title="What you will lose" />
      <DeletedData pointsBalance={summary?.pointsBalance} />
      <Text variant="caption">
        We keep receipts and payments for our accounts, with nothing that links them to you. You can
        still get a refund with your paper receipt.
      </Text>
    </Screen>
  );
}
