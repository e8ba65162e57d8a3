/** Returns `digits` followed by their GS1 check digit. */
export function appendCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

/**
 * Returns the canonical form of an EAN-8, EAN-13 or UPC-A `code`, or null if its length or check
 * digit is invalid. A UPC-A code becomes the equivalent EAN-13, which has a leading zero.
 */
export function normalizeEan(code) {
  if (!/^(\d{8}|\d{12,13})$/.test(code)) return null;
  if (appendCheckDigit(code.slice(0, -1)) !== code) return null;
  return code.length === 12 ? `0${code}` : code;
}
