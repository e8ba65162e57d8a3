import { createAction } from '@reduxjs/toolkit';

/** Also dispatched after a reconnection. Events sent while disconnected are lost. */
export const socketConnected = createAction('socket/connected');

/** The payload is `{ name, data }`. */
export const socketEventReceived = createAction('socket/eventReceived');
