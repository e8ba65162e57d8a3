export const MAX_REVIEW_STARS = 5;
export const MAX_REVIEW_COMMENT_LENGTH = 500;
