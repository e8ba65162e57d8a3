import { memoize } from 'es-toolkit/function';
import { readTable } from './data/readTable.js';
import { drawEmoji, publishDrawing } from './illustrations.js';

const IMAGE_SIZE = 192;

/** Publishes the products and returns them, each with the `iconName` of its illustration. */
export function seedProducts({ admin }) {
  const publishIcon = memoize((iconName) =>
    publishDrawing(admin, {
      width: IMAGE_SIZE,
      height: IMAGE_SIZE,
      content: drawEmoji(iconName, { x: 0, y: 0, size: IMAGE_SIZE }),
    }),
  );

  async function publishProduct({ ean, iconName, ...fields }) {
    const imageUrl = await publishIcon(iconName);
    const product = await admin.put(`/admin/products/${ean}`, { ...fields, imageUrl });
    return { ...product, iconName };
  }

  return Promise.all(readTable('products.csv').map(publishProduct));
}
