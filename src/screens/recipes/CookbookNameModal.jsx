import { COOKBOOK_LIMITS } from '@bilberry/domain';
import { useForm } from 'react-hook-form';
import { Button, ButtonRow, FormField, FormModal } from '../../components';
import { useSubmission } from '../../utils/http/useSubmission';

const NAME_RULES = { validate: (name) => name.trim() !== '' || 'Give the cookbook a name.' };

/** Asks for a cookbook's name, below `children`, and closes once `onSubmit(name)` resolves. */
export function CookbookNameModal({
  title,
  fieldLabel = 'Name',
  initialName = '',
  closeLabel = 'Cancel',
  submitLabel,
  requests = [],
  onSubmit,
  onClose,
  children,
}) {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { name: initialName } });

  async function submitName({ name }) {
    try {
      await onSubmit(name.trim());
      onClose();
    } catch (error) {
      if (error.code !== 'COOKBOOK_NAME_TAKEN') throw error;
      setError('name', { message: error.message });
    }
  }
  const submission = useSubmission(handleSubmit(submitName));

  const footer = (
    <ButtonRow>
      <Button label={closeLabel} variant="outlined" onPress={onClose} />
      <Button
        label={submitLabel}
        isPending={submission.isPending}
        onPress={() => submission.submit()}
      />
    </ButtonRow>
  );

  return (
    <FormModal title={title} onClose={onClose} requests={[submission, ...requests]} footer={footer}>
      {children}
      <FormField
        control={control}
        name="name"
        rules={NAME_RULES}
        label={fieldLabel}
        placeholder="Sunday lunches"
        maxLength={COOKBOOK_LIMITS.nameLength}
        autoFocus={!children}
        returnKeyType="done"
        onSubmitEditing={() => submission.submit()}
      />
    </FormModal>
  );
}
