import { useConfirmation } from '../../components';

/** Returns a function that calls `onClose`, after a confirmation if the form `isDirty`. */
export function useDiscardConfirmation(isDirty, onClose) {
  const requestConfirmation = useConfirmation();
  return async function confirmClose() {
    const isConfirmed =
      !isDirty ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        icon: 'create-outline',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  };
}
