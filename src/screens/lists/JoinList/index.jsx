import { formatInviteCode, INVITE_CODE_LENGTH, parseInviteCode } from '@bilberry/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button, Card, FormField, IconTile, Screen, Text, useToast } from '../../../components';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useJoinListMutation } from '../api';
import { syncList } from '../store/sync';

const CODE_RULES = {
  validate: (code) =>
    parseInviteCode(code) !== null ||
    `Enter the ${INVITE_CODE_LENGTH} letters and numbers from your invite.`,
};

/** Joins with a typed code, or at once with the `code` of an invite link. */
export function JoinList({ navigation, route }) {
  const linkedCode = route.params?.code;
  const dispatch = useDispatch();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const [joinList] = useJoinListMutation();
  const { control, handleSubmit } = useForm({
    values: { code: linkedCode ? formatInviteCode(linkedCode) : '' },
  });

  const joining = useSubmission(
    handleSubmit(async ({ code }) => {
      const { id: listId, name } = await joinList(parseInviteCode(code)).unwrap();
      await dispatch(syncList(listId, { isForced: true }));
      showToast({ message: `You have joined ${name}` });
      if (navigation.isFocused()) navigation.replace('ListDetail', { listId });
    }),
  );

  // A guest's sign-in screen covers this one, so waiting for focus lets a new user enter a name.
  const joinLinkedList = useEffectEvent(() => joining.submit());
  useEffect(() => {
    if (linkedCode && isFocused) joinLinkedList();
  }, [linkedCode, isFocused]);

  return (
    <Screen
      title="Join a list"
      requests={[joining]}
      footer={
        <Button label="Join list" isPending={joining.isPending} onPress={() => joining.submit()} />
      }
    >
      <Card>
        <IconTile icon="people-outline" />
        <Text role="heading" variant="subtitle">
          Shop together
        </Text>
        <Text color="onSurfaceVariant">
          Type the code from your invite, or paste its link. The other members will see your name,
          but not your email address.
        </Text>
        <FormField
          control={control}
          name="code"
          rules={CODE_RULES}
          label="Invite code"
          icon="key-outline"
          placeholder="ABCD 2345"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={!linkedCode}
          returnKeyType="go"
          onSubmitEditing={() => joining.submit()}
        />
      </Card>
    </Screen>
  );
}
