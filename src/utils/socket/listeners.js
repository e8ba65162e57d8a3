import { api } from '../http/api';
import { socketConnected, socketEventReceived } from './actions';

/** Returns a listener that invalidates `tags` on `eventName`, and on a possibly missed one. */
export function createInvalidationListener(eventName, tags) {
  return {
    predicate: (action) =>
      socketConnected.match(action) ||
      (socketEventReceived.match(action) && action.payload.name === eventName),
    effect: (action, { dispatch }) => dispatch(api.util.invalidateTags(tags)),
  };
}
