import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../services/useServices';
import { convertItemToAddition, convertProductToAddition } from '../additions';
import { listsApi } from '../api';
import { formatBarcodeText } from '../formatting';
import { addItems } from '../store/edits';
import { selectList } from '../store/selectors';

/** Adds barcodes to `listId`. `unknownEan` is a code that the catalogue lacks, or null. */
export function useScanning(listId) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const list = useSelector((state) => selectList(state, listId));
  const [addedItem, setAddedItem] = useState(null);
  const [unknownEan, setUnknownEan] = useState(null);
  const [isLookingUp, setIsLookingUp] = useState(false);

  function addItem(addition) {
    const [item] = dispatch(addItems(listId, [addition]));
    setAddedItem(item);
    haptics.signalSuccess();
  }

  async function lookUpBarcode(ean) {
    setIsLookingUp(true);
    const { data: product, error } = await dispatch(
      listsApi.endpoints.getProductByEan.initiate(ean, { subscribe: false }),
    );
    setIsLookingUp(false);

    if (product) addItem(convertProductToAddition(product));
    else if (error?.code === 'PRODUCT_NOT_FOUND') setUnknownEan(ean);
    // Without an answer the code itself is added, and the server resolves it during a sync.
    else addItem({ text: formatBarcodeText(ean), ean });
  }

  function addBarcode(ean) {
    const listedItem = list?.items.find((item) => item.ean === ean);
    if (listedItem) addItem(convertItemToAddition(listedItem));
    else lookUpBarcode(ean);
  }

  const addUnknownProduct = (text) => addItem({ text, ean: unknownEan });
  const dismissUnknownProduct = () => setUnknownEan(null);
  return {
    addedItem,
    unknownEan,
    isLookingUp,
    addBarcode,
    addUnknownProduct,
    dismissUnknownProduct,
  };
}
