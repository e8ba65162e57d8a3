import { useForm } from 'react-hook-form';
import { useSubmission } from '../../../utils/http/useSubmission';
import { Button } from '../../atoms/Button/Button';
import { useDiscardConfirmation } from '../DialogHost/useDiscardPrompt';
import { FormField } from '../FormField/FormField';
import { FormModal } from '../FormModal/FormModal';

/**
 * Asks for one line of text below `children`, and closes once `onSubmit(text)` resolves.
 * - `fieldErrorCode`: the API error that is shown beside the field instead of in the banner.
 * - `isOptional`: `children` are an alternative to typing, so the button is Done until there is text.
 * - `fieldProps`: the props of the FormField, such as `label` and `rules`.
 */
export function TextPromptModal({
  title,
  initialText = '',
  submitLabel,
  fieldErrorCode,
  isOptional,
  requests = [],
  onSubmit,
  onClose,
  children,
  ...fieldProps
}) {
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: initialText },
  });
  const confirmClose = useDiscardConfirmation(formState.isDirty, onClose);

  const submission = useSubmission(
    handleSubmit(async ({ text }) => {
      try {
        await onSubmit(text.trim());
        onClose();
      } catch (error) {
        if (!fieldErrorCode || error.code !== fieldErrorCode) throw error;
        setError('text', { message: error.message });
      }
    }),
  );
  const submitText = () => submission.submit();

  const footer =
    isOptional && !formState.isDirty ? (
      <Button label="Done" onPress={onClose} />
    ) : (
      <Button label={submitLabel} isPending={submission.isPending} onPress={submitText} />
    );

  return (
    <FormModal
      title={title}
      requests={[submission, ...requests]}
      footer={footer}
      onClose={confirmClose}
    >
      {children}
      <FormField
        control={control}
        name="text"
        autoFocus={!isOptional}
        returnKeyType="done"
        onSubmitEditing={submitText}
        {...fieldProps}
      />
    </FormModal>
  );
}
