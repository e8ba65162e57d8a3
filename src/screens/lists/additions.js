/** Converts a catalogue product to an addition for `addItems`. */
export function convertProductToAddition({ id, ean, name, category, imageUrl }) {
  return { text: name, productId: id, ean, category, imageUrl };
}

/** Converts a list item to an addition of one more of it. */
export function convertItemToAddition({ text, productId, ean, category, imageUrl }) {
  return { text, productId, ean, category, imageUrl };
}
