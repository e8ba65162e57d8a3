import { useDispatch, useStore } from 'react-redux';
import { useConfirmation } from '../../components';
import { formatCount } from '../../utils/formatting';
import { signOut } from '../../utils/session/thunks';
import { selectPendingChangeCount } from '../lists/store/selectors';

function describeSignOut(pendingChangeCount) {
  if (pendingChangeCount === 0) {
    return 'Your card and lists will be removed from this phone until you sign in again.';
  }
  const changes = formatCount(pendingChangeCount, 'list change');
  return `You will lose ${changes} still waiting to sync. To keep everything, connect before you sign out.`;
}

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut() {
  const dispatch = useDispatch();
  const store = useStore();
  const requestConfirmation = useConfirmation();

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: describeSignOut(selectPendingChangeCount(store.getState())),
      icon: 'log-out-outline',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut());
  };
}
