import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/useServices';
import { selectIsOnline } from '../appStatus';
import { sessionApi } from '../session/api';
import { selectToken } from '../session/slice';
import { socketConnected, socketEventReceived } from './actions';

/** Keeps one socket open for the signed-in user and dispatches its events. */
export function useSocketConnection() {
  const { socket } = useServices();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    return socket.connect({
      token,
      onConnect: () => dispatch(socketConnected()),
      onEvent: (name, data) => dispatch(socketEventReceived({ name, data })),
      // Only a 401 ends the session, so a request confirms the revocation.
      onRevoke: () => dispatch(sessionApi.util.prefetch('getUser', undefined, { force: true })),
    });
  }, [socket, dispatch, token, isOnline]);
}
