import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../components';
import { selectIsOnline } from '../../utils/appStatus';
import { useActionListener } from '../../utils/hooks/useActionListener';
import { useGetUserQuery } from '../../utils/session/api';
import { selectIsSignedIn, sessionExpired } from '../../utils/session/slice';
import { revokePreviousSession } from '../../utils/session/thunks';
import { useSocketConnection } from '../../utils/socket/useSocketConnection';

/** Keeps the session in step with the server: the user's profile, the socket and revocation. */
export function SessionEffects() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);

  useGetUserQuery(undefined, { skip: !isSignedIn });
  useSocketConnection();
  useActionListener(sessionExpired, () =>
    showToast({ message: 'You have been signed out. Please sign in again.' }),
  );
  useEffect(() => {
    if (isOnline) dispatch(revokePreviousSession());
  }, [dispatch, isOnline]);

  return null;
}
