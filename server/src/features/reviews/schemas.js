import { MAX_REVIEW_COMMENT_LENGTH, MAX_REVIEW_STARS } from '@bilberry/domain';
import {
  allowNull,
  defineInteger,
  defineNonBlankText,
  defineObject,
  defineText,
  INSTANT,
  UUID,
} from '../../http/schemas.js';

export const REVIEW_PARAMS = defineObject({ id: UUID });

export const REVIEW_INPUT = defineObject(
  { stars: defineInteger(1, MAX_REVIEW_STARS), appVersion: defineNonBlankText(40) },
  {
    id: {
      ...allowNull(UUID),
      description: 'Chosen by the caller, so that a retry stores nothing twice',
    },
    comment: { ...defineText(MAX_REVIEW_COMMENT_LENGTH), default: '' },
  },
);

export const REVIEW = defineObject({
  ...REVIEW_INPUT.properties,
  id: UUID,
  userId: allowNull(UUID),
  at: INSTANT,
});
