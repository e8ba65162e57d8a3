/** Excludes 0, 1, I, L and O, which are easy to misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** Returns the code in `input`, which is a typed code or contains an invite link, or null. */
export function parseInviteCode(input) {
  const linkedCode = /invites\/([\w-]+)/.exec(input)?.[1];
  const code = (linkedCode ?? input).replace(/[\s-]/g, '').toUpperCase();
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
