import { COOKBOOK_LIMITS } from '@bilberry/domain';
import { useForm, useWatch } from 'react-hook-form';
import { Button, ButtonRow, FormField, FormModal } from '../../components';
import { useSubmission } from '../../utils/http/useSubmission';

const NAME_RULES = { validate: (name) => name.trim() !== '' || 'Give the cookbook a name.' };

/**
 * Asks for a cookbook's name and closes once `onSubmit(name)` resolves. `children` are an
 * alternative to entering a name.
 */
export function CookbookNameModal({
  title,
  fieldLabel = 'Name',
  initialName = '',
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
  const hasName = useWatch({ control, name: 'name' }) !== '';

  const formButtons = (
    <ButtonRow>
      <Button label="Cancel" variant="outlined" onPress={onClose} />
      <Button
        label={submitLabel}
        isPending={submission.isPending}
        onPress={() => submission.submit()}
      />
    </ButtonRow>
  );

  return (
    <FormModal
      title={title}
      onClose={onClose}
      requests={[submission, ...requests]}
      footer={children && !hasName ? <Button label="Done" onPress={onClose} /> : formButtons}
    >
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
