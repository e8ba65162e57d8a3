import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useActionListener } from '../../../utils/hooks/useActionListener';
import { selectUser, sessionExpired } from '../../../utils/session/slice';
import { draftInterrupted, draftRestored, selectInterruptedDraft } from '../interruptedDraftSlice';

/** Stores the values of `form` when an expired session unmounts it, and restores them on mount. */
export function useDraftRecovery(recipeId, form) {
  const dispatch = useDispatch();
  const userId = useSelector(selectUser)?.id;
  const interruptedDraft = useSelector((state) => selectInterruptedDraft(state, recipeId));
  const { getValues, reset } = form;
  const { isDirty } = form.formState;

  useActionListener(sessionExpired, () => {
    // The store freezes what it receives, while the form mutates its values.
    const draft = JSON.parse(JSON.stringify(getValues()));
    if (isDirty) dispatch(draftInterrupted({ userId, recipeId, draft }));
  });

  useEffect(() => {
    if (!interruptedDraft) return;
    reset(interruptedDraft, { keepDefaultValues: true });
    dispatch(draftRestored());
  }, [dispatch, interruptedDraft, reset]);
}
