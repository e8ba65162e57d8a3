import { useRef, useState } from 'react';
import { UNEXPECTED_ERROR } from './errors';

/**
 * Tracks the async `runAction`, which typically awaits `mutation(...).unwrap()`. `submit` ignores a
 * call while one is running and never rejects. Put the result in the `requests` of a Screen or
 * FormModal: its Retry button calls `refetch`, which repeats the action with the same arguments.
 */
export function useSubmission(runAction) {
  const [state, setState] = useState({ isPending: false });
  const isRunningRef = useRef(false);

  async function submitAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isPending: true });
    try {
      await runAction(...args);
      setState({ isPending: false });
    } catch (error) {
      const isRequestError = error.isRetryable !== undefined;
      if (!isRequestError) console.warn('Submission failed:', error);
      setState({ isPending: false, error: isRequestError ? error : UNEXPECTED_ERROR, args });
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    submit: submitAction,
    isPending: state.isPending,
    error: state.error,
    refetch: () => submitAction(...state.args),
    clearError: () => setState({ isPending: isRunningRef.current }),
  };
}
