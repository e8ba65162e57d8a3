import { useDispatch } from 'react-redux';
import { useConfirmation } from '../../components';
import { signOut } from '../../utils/session/thunks';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut() {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'Your card and lists will be removed from this phone until you sign in again.',
      icon: 'log-out-outline',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut());
  };
}
