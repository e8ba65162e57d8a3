import { useForm } from 'react-hook-form';
import { Button, FormModal, useConfirmation } from '../../../components';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useUpdateUserMutation } from '../../../utils/session/api';
import { DisplayNameField } from '../../auth/DisplayNameField';

const DISCARD_DIALOG = {
  title: 'Discard the new name?',
  message: 'Your name will stay as it was.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function NameModal({ displayName, onClose }) {
  const requestConfirmation = useConfirmation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { displayName } });
  const { isDirty } = formState;
  const [updateUser] = useUpdateUserMutation();
  const nameUpdate = useSubmission(
    handleSubmit(async (values) => {
      await updateUser(values).unwrap();
      onClose();
    }),
  );

  async function confirmClose() {
    if (!isDirty || (await requestConfirmation(DISCARD_DIALOG))) onClose();
  }

  return (
    <FormModal
      title="Change your name"
      onClose={confirmClose}
      requests={[nameUpdate]}
      footer={
        <Button label="Save" isPending={nameUpdate.isPending} onPress={() => nameUpdate.submit()} />
      }
    >
      <DisplayNameField control={control} onSubmitEditing={() => nameUpdate.submit()} />
    </FormModal>
  );
}
