import { connectivityChanged } from '../../../utils/appStatus';
import { socketConnected, socketEventReceived } from '../../../utils/socket/actions';
import { listsApi } from '../api';
import { pendingListsRestored, selectPendingListsByUserId } from './pendingSlice';
import { savePendingLists } from './pendingStorage';
import { selectCachedList } from './selectors';
import { reconcileLists, retrySyncs, syncList } from './sync';

export const LIST_LISTENERS = [
  {
    predicate: (action, state, previousState) =>
      selectPendingListsByUserId(state) !== selectPendingListsByUserId(previousState) &&
      !pendingListsRestored.match(action),
    effect: (action, { dispatch }) => dispatch(savePendingLists()),
  },
  {
    matcher: listsApi.endpoints.getLists.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(reconcileLists(payload.items)),
  },
  {
    actionCreator: socketEventReceived,
    effect({ payload: { name, data } }, { dispatch, getState }) {
      if (name !== 'list:changed') return;
      const isCurrent = selectCachedList(getState(), data.listId)?.version === data.version;
      if (!isCurrent) dispatch(syncList(data.listId));
    },
  },
  {
    actionCreator: socketConnected,
    effect: (action, { dispatch }) => dispatch(listsApi.util.invalidateTags(['Lists'])),
  },
  {
    // A request from before the reconnection may hang until its timeout, so it is superseded.
    predicate: (action) => connectivityChanged.match(action) && action.payload,
    effect: (action, { dispatch }) => dispatch(retrySyncs({ isForced: true })),
  },
];
