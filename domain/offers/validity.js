/** Returns true if the 'YYYY-MM-DD' `date` is in the period of a flyer or promotion, inclusive. */
export function isOfferValid({ validFrom, validTo }, date) {
  return validFrom <= date && date <= validTo;
}

/** Returns `pages` with only the hotspots that refer to `promotions`, each with its `promotion`. */
export function resolveHotspots(pages, promotions) {
  const promotionsById = new Map(promotions.map((promotion) => [promotion.id, promotion]));
  return pages.map((page) => ({
    ...page,
    hotspots: page.hotspots
      .map((hotspot) => ({ ...hotspot, promotion: promotionsById.get(hotspot.promotionId) }))
      .filter((hotspot) => hotspot.promotion),
  }));
}
