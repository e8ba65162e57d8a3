import { MAX_LIST_MEMBER_COUNT } from '@bilberry/domain';

export const LIST_ERRORS = {
  LIST_OWNER_REQUIRED: { statusCode: 403, message: "Only the list's owner can do that." },
  LIST_NOT_FOUND: {
    statusCode: 404,
    message: 'This list has been deleted, or is no longer shared with you.',
  },
  LIST_MEMBER_NOT_FOUND: { statusCode: 404, message: 'That person is no longer on this list.' },
  INVITE_NOT_FOUND: {
    statusCode: 404,
    message: 'That invite is not right or has expired. Check the code, or ask for a new one.',
  },
  LIST_MEMBER_LIMIT: {
    statusCode: 409,
    message: `This list already has ${MAX_LIST_MEMBER_COUNT} members, the most it can have.`,
  },
};
