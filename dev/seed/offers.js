import { addCalendarDays, getStoreDateTime } from '@bilberry/domain';
import sharp from 'sharp';
import { FLYERS } from './data/flyers.js';
import { readTable } from './data/readTable.js';
import { drawFlyerCover, drawFlyerPage } from './flyerDrawings.js';
import { publishDrawing } from './illustrations.js';

const ELAPSED_DAYS = 3;

/** Returns the dates and stores that a flyer shares with its promotions. */
function getAvailability({ remainingDays, city }, stores) {
  const today = getStoreDateTime(stores[0], new Date()).date;
  return {
    validFrom: addCalendarDays(today, -ELAPSED_DAYS),
    validTo: addCalendarDays(today, remainingDays),
    storeCodes:
      city && stores.filter((store) => store.city === city).map((store) => store.storeCode),
  };
}

async function fetchPngDataUrl(imageUrl) {
  const response = await fetch(imageUrl);
  const png = await sharp(await response.arrayBuffer())
    .png({ compressionLevel: 1 })
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

async function publishPromotion({ admin, products }, row, availability) {
  const { flyerCode, pageNumber, productName, price, wasPrice, tags } = row;
  const product = products.find(({ name }) => name === productName);
  if (!product) throw new Error(`productName must name a seeded product, received ${productName}`);
  const promotion = await admin.put(`/admin/promotions/${flyerCode}-${product.ean}`, {
    ...availability,
    label: productName,
    ean: product.ean,
    price,
    wasPrice,
    tags: tags.split(' ').filter(Boolean),
  });
  const imageDataUrl = await fetchPngDataUrl(product.imageUrl);
  return { ...promotion, product, imageDataUrl, pageIndex: Number(pageNumber) - 1 };
}

async function publishFlyer(admin, flyer, promotions) {
  async function publishPage(pageIndex) {
    const { drawing, hotspots } = drawFlyerPage(flyer, {
      pageIndex,
      promotions: promotions.filter((promotion) => promotion.pageIndex === pageIndex),
    });
    return { imageUrl: await publishDrawing(admin, drawing), hotspots };
  }

  const { flyerCode, title, validFrom, validTo, storeCodes, pageTitles } = flyer;
  await admin.put(`/admin/flyers/${flyerCode}`, {
    title,
    validFrom,
    validTo,
    storeCodes,
    coverImageUrl: await publishDrawing(admin, drawFlyerCover(flyer, promotions)),
    pages: await Promise.all([...pageTitles.keys()].map(publishPage)),
  });
}

export async function seedOffers({ admin, stores, products }) {
  const rows = readTable('promotions.csv');

  async function seedFlyer(flyer) {
    const availability = getAvailability(flyer, stores);
    const promotions = await Promise.all(
      rows
        .filter((row) => row.flyerCode === flyer.flyerCode)
        .map((row) => publishPromotion({ admin, products }, row, availability)),
    );
    await publishFlyer(admin, { ...flyer, ...availability }, promotions);
  }

  await Promise.all(FLYERS.map(seedFlyer));
}
