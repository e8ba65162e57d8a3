import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { createSocket } from './socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

/** `active` is true while socket.io is going to reconnect. */
function connectSocket({ active }) {
  const socket = Object.assign(new EventEmitter(), { active, onAny: jest.fn() });
  io.mockReturnValue(socket);
  const onRevoke = jest.fn();
  createSocket('https://api.bilberry.example').connect({ onConnect: jest.fn(), onRevoke });
  return { socket, onRevoke };
}

test('reports a disconnection by the server as a revocation', () => {
  const { socket, onRevoke } = connectSocket({ active: false });

  socket.emit('disconnect', 'io server disconnect');

  expect(onRevoke).toHaveBeenCalledTimes(1);
});

test('reports a refused token as a revocation', () => {
  const { socket, onRevoke } = connectSocket({ active: false });

  socket.emit('connect_error');

  expect(onRevoke).toHaveBeenCalledTimes(1);
});

test('does not report a lost connection as a revocation', () => {
  const { socket, onRevoke } = connectSocket({ active: true });

  socket.emit('disconnect', 'transport close');
  socket.emit('connect_error');

  expect(onRevoke).not.toHaveBeenCalled();
});
