import { useForm } from 'react-hook-form';
import { Button, FormModal } from '../../components';
import { useDiscardConfirmation } from '../../components/molecules/DialogHost/useDiscardPrompt';
import { useSubmission } from '../../utils/http/useSubmission';
import { NameField } from './NameField';

/** Asks for one name and passes it to `onSubmit`. Other props go to the field. */
export function NameModal({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
  children,
  ...fieldProps
}) {
  const { control, formState, handleSubmit } = useForm({ defaultValues: { name: initialName } });
  const submission = useSubmission(handleSubmit(({ name }) => onSubmit(name)));
  const confirmClose = useDiscardConfirmation(formState.isDirty, onClose);

  return (
    <FormModal
      title={title}
      requests={[submission]}
      onClose={confirmClose}
      footer={
        <Button
          label={submitLabel}
          isPending={submission.isPending}
          onPress={() => submission.submit()}
        />
      }
    >
      {children}
      <NameField
        control={control}
        autoFocus
        onSubmitEditing={() => submission.submit()}
        {...fieldProps}
      />
    </FormModal>
  );
}
