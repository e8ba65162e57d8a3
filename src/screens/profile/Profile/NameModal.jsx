import { useForm } from 'react-hook-form';
import { Button, FormModal } from '../../../components';
import { useDiscardConfirmation } from '../../../components/molecules/DialogHost/useDiscardPrompt';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useUpdateUserMutation } from '../../../utils/session/api';
import { DisplayNameField } from '../../auth/DisplayNameField';

export function NameModal({ displayName, onClose }) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { displayName } });
  const confirmClose = useDiscardConfirmation(formState.isDirty, onClose);
  const [updateUser] = useUpdateUserMutation();
  const nameUpdate = useSubmission(
    handleSubmit(async (values) => {
      await updateUser(values).unwrap();
      onClose();
    }),
  );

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
