import { attempt } from 'es-toolkit/util';

const MAX_DESCRIPTION_LENGTH = 100;

/** Returns the start of `value` as JSON, for the "received" part of an error message. */
export function describeValue(value) {
  // JSON.parse accepts a depth at which JSON.stringify overflows the stack.
  const [, json] = attempt(() => JSON.stringify(value ?? null));
  return json?.slice(0, MAX_DESCRIPTION_LENGTH).toWellFormed() ?? 'a value nested too deeply';
}
