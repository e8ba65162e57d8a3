import { useForm } from 'react-hook-form';
import { Button, FormField, RequestBanner, Text } from '../../../components';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useUpdateUserMutation } from '../../../utils/session/api';
import { DISPLAY_NAME_FIELD_PROPS } from '../displayNameField';

export function NameStep() {
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '' } });
  const [updateUser] = useUpdateUserMutation();
  const nameUpdate = useSubmission(handleSubmit((values) => updateUser(values).unwrap()));

  return (
    <>
      <Text role="heading" variant="headline">
        Welcome to Bilberry
      </Text>
      <Text color="onSurfaceVariant">
        What should we call you? Your name appears on your card and on lists you share.
      </Text>
      <RequestBanner requests={[nameUpdate]} />
      <FormField
        {...DISPLAY_NAME_FIELD_PROPS}
        control={control}
        name="displayName"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => nameUpdate.submit()}
      />
      <Button
        label="Start shopping"
        isPending={nameUpdate.isPending}
        onPress={() => nameUpdate.submit()}
      />
    </>
  );
}
