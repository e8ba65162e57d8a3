import { getDiscountPercent } from '@bilberry/domain';
import { escape } from 'es-toolkit/string';
import { drawEmoji } from './illustrations.js';

const PAGE = { width: 1000, height: 1640 };
const COVER = { width: 456, height: 304 };
const GRID = { left: 30, top: 310, cellWidth: 460, cellHeight: 400, gap: 20, columnCount: 2 };
const COLORS = {
  text: '#27306B',
  secondaryText: '#5A6387',
  priceTag: '#FFD84D',
  discount: '#D92638',
};
const DATE_FORMAT = new Intl.DateTimeFormat('en-IE', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

function drawText(text, { x, y, size, fill = COLORS.text, weight = 700, anchor = 'start' }) {
  return `<text x="${x}" y="${y}" font-family="Roboto, Helvetica, Arial, sans-serif"
    font-size="${size}" font-weight="${weight}" fill="${fill}"
    text-anchor="${anchor}">${escape(text)}</text>`;
}

function drawPriceTag({ price, wasPrice }, { x, y, scale }) {
  return `<g transform="translate(${x} ${y}) rotate(-4) scale(${scale})">
    <rect x="-100" y="-62" width="200" height="124" rx="18" fill="${COLORS.priceTag}"/>
    ${drawText(`was €${wasPrice}`, { x: 0, y: -26, size: 25, weight: 500, anchor: 'middle' })}
    ${drawText(`€${price}`, { x: 0, y: 40, size: 66, weight: 900, anchor: 'middle' })}
  </g>`;
}

function drawDiscount(promotion, { x, y, scale }) {
  const label = `−${getDiscountPercent(promotion)}%`;
  return `<g transform="translate(${x} ${y}) rotate(-10) scale(${scale})">
    <circle r="50" fill="${COLORS.discount}"/>
    ${drawText(label, { x: 0, y: 12, size: 33, weight: 900, fill: 'white', anchor: 'middle' })}
  </g>`;
}

/** Embeds the product's bitmap, which rasterises ten times faster than the emoji's SVG filters. */
function drawProductImage({ imageDataUrl }, { x, y, size }) {
  return `<image href="${imageDataUrl}" x="${x}" y="${y}" width="${size}" height="${size}"/>`;
}

function drawTile(promotion) {
  const { name, brand } = promotion.product;
  return [
    drawProductImage(promotion, { x: 36, y: 80, size: 204 }),
    drawDiscount(promotion, { x: 66, y: 66, scale: 1 }),
    drawPriceTag(promotion, { x: 340, y: 212, scale: 1 }),
    drawText(name, { x: 26, y: 336, size: 33 }),
    drawText(brand, { x: 26, y: 372, size: 24, weight: 400, fill: COLORS.secondaryText }),
  ].join('');
}

function drawFeaturedTile(promotion) {
  const { iconName, name, brand } = promotion.product;
  return [
    drawEmoji(iconName, { x: 50, y: 40, size: 330 }),
    drawDiscount(promotion, { x: 82, y: 82, scale: 1.25 }),
    drawText('STAR BUY', { x: 420, y: 66, size: 28, weight: 900, fill: COLORS.discount }),
    drawText(name, { x: 420, y: 124, size: name.length > 20 ? 36 : 52, weight: 900 }),
    drawText(brand, { x: 420, y: 162, size: 26, weight: 400, fill: COLORS.secondaryText }),
    drawPriceTag(promotion, { x: 750, y: 280, scale: 1.5 }),
  ].join('');
}

/** Returns the rectangle of the grid cell `cellIndex`, widened to `columnSpan` columns. */
function getCellBounds(cellIndex, columnSpan = 1) {
  const { left, top, cellWidth, cellHeight, gap, columnCount } = GRID;
  return {
    x: left + (cellIndex % columnCount) * (cellWidth + gap),
    y: top + Math.floor(cellIndex / columnCount) * (cellHeight + gap),
    width: columnSpan * (cellWidth + gap) - gap,
    height: cellHeight,
  };
}

/** With an odd number of `promotions`, the first one fills a row. */
function layOutTiles(promotions) {
  const featuredCount = promotions.length % GRID.columnCount;
  return promotions.map((promotion, index) =>
    index < featuredCount
      ? { ...getCellBounds(0, GRID.columnCount), promotion, content: drawFeaturedTile(promotion) }
      : { ...getCellBounds(index + featuredCount), promotion, content: drawTile(promotion) },
  );
}

function drawFrame({ palette, pageTitles, validFrom, validTo, city }, pageIndex) {
  const period = DATE_FORMAT.formatRange(new Date(validFrom), new Date(validTo));
  const terms = `In ${city ? `our ${city}` : 'all'} stores, while stocks last.`;
  return [
    `<rect width="${PAGE.width}" height="${PAGE.height}" fill="${palette.background}"/>`,
    `<path d="M0 0H1000V400Q500 500 0 400z" fill="${palette.accent}"/>`,
    '<circle cx="930" cy="20" r="230" fill="white" opacity="0.1"/>',
    drawText('Bilberry', { x: 44, y: 78, size: 44, weight: 900, fill: COLORS.priceTag }),
    drawText(pageTitles[pageIndex], { x: 40, y: 196, size: 108, weight: 900, fill: 'white' }),
    drawText(`Offers valid ${period}`, { x: 44, y: 266, size: 34, weight: 500, fill: 'white' }),
    drawText(terms, { x: 40, y: 1604, size: 25, weight: 400 }),
    drawText(String(pageIndex + 1), { x: 960, y: 1604, size: 30, anchor: 'end' }),
  ].join('');
}

/** Returns `{ drawing, hotspots }` for a page of `flyer` with up to six `promotions`. */
export function drawFlyerPage(flyer, { pageIndex, promotions }) {
  const tiles = layOutTiles(promotions);
  const tileElements = tiles.map(
    ({ x, y, width, height, content }) => `<g transform="translate(${x} ${y})">
      <rect width="${width}" height="${height}" rx="24" fill="white"/>${content}</g>`,
  );
  return {
    drawing: { ...PAGE, content: drawFrame(flyer, pageIndex) + tileElements.join('') },
    hotspots: tiles.map(({ x, y, width, height, promotion }) => ({
      x: x / PAGE.width,
      y: y / PAGE.height,
      w: width / PAGE.width,
      h: height / PAGE.height,
      promotionCode: promotion.promotionCode,
    })),
  };
}

/** Returns the thumbnail of `flyer`, with the products of the first two promotions. */
export function drawFlyerCover(flyer, [first, second]) {
  const elements = [
    `<rect width="${COVER.width}" height="${COVER.height}" fill="${flyer.palette.background}"/>`,
    drawProductImage(first, { x: 24, y: 72, size: 208 }),
    drawProductImage(second, { x: 246, y: 116, size: 156 }),
  ];
  return { ...COVER, content: elements.join('') };
}
