import { useActionListener } from '../hooks/useActionListener';
import { socketEventReceived } from './actions';

/** Calls `onEvent(data)` for each socket event named `eventName` while the component is mounted. */
export function useSocketEvent(eventName, onEvent) {
  useActionListener(socketEventReceived, ({ name, data }) => {
    if (name === eventName) onEvent(data);
  });
}
