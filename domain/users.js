export const VERIFICATION_CODE_LENGTH = 8;
export const VERIFICATION_CODE_TTL_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 60;

// Excludes whitespace, commas and brackets, with which one string could name several recipients.
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function isValidEmail(email) {
  const normalizedEmail = normalizeEmail(email);
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}
