/** Returns the link that opens the map app of `platform`, a value of `Platform.OS`, at a store. */
export function buildDirectionsUrl({ name, lat, lng }, platform) {
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  // Parentheses delimit the label in a geo URI, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
