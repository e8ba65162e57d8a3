// The words come from splitWords, so they contain no character that PostgreSQL reads as syntax.

/** Returns the tsvector literal of `words`. */
export function buildWordVector(words) {
  return words.join(' ');
}

/** Returns the tsquery literal that requires each of `words` as the prefix of a word. */
export function buildPrefixQuery(words) {
  return words.map((word) => `${word}:*`).join(' & ');
}
