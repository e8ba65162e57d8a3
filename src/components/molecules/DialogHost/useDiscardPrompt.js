import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from './DialogHost';

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you changed here has not been saved.',
  icon: 'create-outline',
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** Asks before the screen closes while `hasChanges`. Returns `allowLeaving`, to call after saving. */
export function useDiscardPrompt(hasChanges) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await requestConfirmation(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}

/** For a modal: returns a function that calls `onClose`, after asking if it `hasChanges`. */
export function useDiscardConfirmation(hasChanges, onClose) {
  const requestConfirmation = useConfirmation();
  return async function confirmClose() {
    if (!hasChanges || (await requestConfirmation(DISCARD_DIALOG))) onClose();
  };
}
