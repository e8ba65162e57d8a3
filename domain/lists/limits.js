export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_LIST_MEMBER_COUNT = 20;
export const MAX_LIST_ITEM_COUNT = 300;
/** At least the longest product name, which becomes the text of a scanned item. */
export const MAX_ITEM_TEXT_LENGTH = 300;
export const MAX_ITEM_NOTE_LENGTH = 200;
export const MAX_ITEM_QTY = 99;
export const MAX_CHANGES_PER_SYNC = 500;
export const MAX_CLOCK_SKEW_MS = 5000;
export const DELETED_ITEM_RETENTION_DAYS = 30;
export const INVITE_TTL_DAYS = 7;
