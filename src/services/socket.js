import { io } from 'socket.io-client';

export function createSocket(apiUrl) {
  return {
    /** Opens a socket that reconnects by itself, and returns the function that closes it. */
    connect({ token, onConnect, onEvent, onRevoke }) {
      const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
      socket.on('connect', onConnect).onAny(onEvent);
      socket.on('disconnect', (reason) => {
        if (reason === 'io server disconnect') onRevoke();
      });
      socket.on('connect_error', () => {
        if (!socket.active) onRevoke();
      });
      return () => {
        socket.disconnect();
      };
    },
  };
}
