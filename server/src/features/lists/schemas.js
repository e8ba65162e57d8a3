import {
  MAX_CHANGES_PER_SYNC,
  MAX_ITEM_NOTE_LENGTH,
  MAX_ITEM_QTY,
  MAX_ITEM_TEXT_LENGTH,
  MAX_LIST_NAME_LENGTH,
} from '@bilberry/domain';
import {
  allowNull,
  BOOLEAN,
  defineArray,
  defineEnum,
  defineInteger,
  defineNonBlankText,
  defineObject,
  defineText,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from '../../http/schemas.js';

export const LIST_PARAMS = defineObject({ id: UUID });
export const INVITE_PARAMS = defineObject({ code: defineText(64) });
export const LIST_NAME = defineNonBlankText(MAX_LIST_NAME_LENGTH);

const CHANGE = defineObject(
  {
    id: UUID,
    text: defineNonBlankText(MAX_ITEM_TEXT_LENGTH),
    qty: defineInteger(1, MAX_ITEM_QTY),
    done: BOOLEAN,
    deleted: BOOLEAN,
    updatedAt: INSTANT,
  },
  {
    isNew: {
      ...allowNull(BOOLEAN),
      description: 'True until the server has acknowledged the item',
    },
    productId: allowNull(UUID),
    promotionId: allowNull(UUID),
    ean: allowNull({ type: 'string', pattern: '^([0-9]{8}|[0-9]{12,13})$' }),
    note: allowNull(defineText(MAX_ITEM_NOTE_LENGTH)),
  },
);

export const SYNC_REQUEST = defineObject(
  {
    version: defineInteger(0, Number.MAX_SAFE_INTEGER),
    changes: defineArray(CHANGE, { maxItems: MAX_CHANGES_PER_SYNC }),
  },
  {
    updatedAt: {
      ...INSTANT,
      description: 'That of the last response. Detects a version that is reused after a restore.',
    },
  },
);

const ITEM = defineObject({
  id: UUID,
  text: STRING,
  qty: INTEGER,
  note: STRING,
  done: BOOLEAN,
  deleted: BOOLEAN,
  productId: allowNull(UUID),
  promotionId: allowNull(UUID),
  ean: allowNull(STRING),
  category: allowNull(STRING),
  imageUrl: allowNull(STRING),
  addedBy: allowNull(UUID),
  updatedBy: allowNull(UUID),
  createdAt: INSTANT,
  updatedAt: INSTANT,
});

const MEMBER = defineObject({
  userId: UUID,
  displayName: STRING,
  role: defineEnum(['owner', 'editor']),
  joinedAt: INSTANT,
});

const LIST_FIELDS = {
  id: UUID,
  name: STRING,
  ownerId: UUID,
  version: INTEGER,
  updatedAt: INSTANT,
  memberCount: INTEGER,
};

export const LIST_SUMMARY = defineObject({
  ...LIST_FIELDS,
  itemCount: INTEGER,
  openItemCount: INTEGER,
});

export const LIST = defineObject({
  ...LIST_FIELDS,
  members: defineArray(MEMBER),
  items: defineArray(ITEM),
});

export const SYNC_RESPONSE = defineObject({
  ...LIST.properties,
  rejectedChanges: defineArray(
    defineObject({ id: UUID, errorCode: defineEnum(['CLOCK_SKEW', 'ITEM_PURGED', 'LIST_FULL']) }),
  ),
  serverTime: INSTANT,
});
