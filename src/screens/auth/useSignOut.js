import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';
import { useConfirmation } from '../../components';
import { formatCount } from '../../utils/formatting';
import { openTab } from '../../utils/navigation';
import { signOut } from '../../utils/session/thunks';
import { selectPendingChangeCount } from '../lists/store/selectors';

function describeSignOut(pendingChangeCount) {
  if (pendingChangeCount === 0) {
    return 'Your card and lists will be removed from this phone until you sign in again.';
  }
  const changes = formatCount(pendingChangeCount, 'list change');
  return `You will lose ${changes} still waiting to sync. To keep everything, connect before you sign out.`;
}

/** Returns a function that asks for confirmation, then signs out and opens Home. */
export function useSignOut() {
  const navigation = useNavigation();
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
    if (!isConfirmed) return;
    openTab(navigation, 'Home');
    await dispatch(signOut());
  };
}
