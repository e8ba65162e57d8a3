import { MAX_LIST_ITEM_COUNT } from '@bilberry/domain';
import { useMemo } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { formatCount } from '../../../utils/formatting';
import { receiptDismissed } from '../store/cacheSlice';
import { addItems, updateItems } from '../store/edits';
import { selectList } from '../store/selectors';

function describeItems(items) {
  return items.length === 1 ? items[0].text : formatCount(items.length, 'item');
}

/** Returns the edits of the list's items with their feedback, as a stable object for the rows. */
export function useItemActions(listId, layoutLock) {
  const dispatch = useDispatch();
  const store = useStore();
  const showToast = useToast();
  const { haptics } = useServices();

  return useMemo(() => {
    /** The user expects rows to move after these updates, so they release the lock. */
    function applyUpdate(items, fields) {
      layoutLock.release();
      return dispatch(updateItems(listId, items, fields));
    }

    function setFieldWithUndo(items, field, outcome) {
      const changedItems = applyUpdate(items, { [field]: true });
      const undoChange = () => applyUpdate(changedItems, { [field]: false });
      showToast({
        message: `${describeItems(items)} ${outcome}`,
        action: { label: 'Undo', onPress: undoChange },
      });
    }

    return {
      addItem(addition) {
        const [item] = dispatch(addItems(listId, [addition]));
        if (!item) return;
        layoutLock.release();
        // The server will reject the excess item, and its row then states the reason.
        if (selectList(store.getState(), listId).items.length > MAX_LIST_ITEM_COUNT) return;
        haptics.signalSelection();
        showToast({
          message: item.qty > 1 ? `${item.text} is now ×${item.qty}` : `${item.text} added`,
        });
      },
      toggleItemDone(item) {
        // A screen reader or a keyboard ticks without the touch events that take the lock.
        layoutLock.acquire();
        layoutLock.scheduleRelease();
        haptics.signalSelection();
        dispatch(updateItems(listId, [item], { done: !item.done }));
      },
      updateItem: (item, fields) => applyUpdate([item], fields),
      dismissReceipt(purchaseTime) {
        dispatch(receiptDismissed({ listId, purchaseTime }));
        layoutLock.release();
      },
      markItemsDone: (items) => setFieldWithUndo(items, 'done', 'ticked off'),
      deleteItems: (items) => setFieldWithUndo(items, 'deleted', 'deleted'),
    };
  }, [dispatch, store, showToast, haptics, listId, layoutLock]);
}
