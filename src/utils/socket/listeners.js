import { api } from '../http/api';
import { socketConnected, socketEventReceived } from './actions';

/** RTK Query does not restart a running query, whose response may predate the event. */
function refetchRunningQueries(tags, { dispatch, getState }) {
  for (const { endpointName, originalArgs } of api.util.selectInvalidatedBy(getState(), tags)) {
    const runningQuery = dispatch(api.util.getRunningQueryThunk(endpointName, originalArgs));
    runningQuery?.then(() => runningQuery.refetch());
  }
}

/** Returns a listener that invalidates `tags` on `eventName`, and on a possibly missed one. */
export function createInvalidationListener(eventName, tags) {
  return {
    predicate: (action) =>
      socketConnected.match(action) ||
      (socketEventReceived.match(action) && action.payload.name === eventName),
    effect(action, listenerApi) {
      refetchRunningQueries(tags, listenerApi);
      listenerApi.dispatch(api.util.invalidateTags(tags));
    },
  };
}
