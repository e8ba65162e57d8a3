import {
  allowNull,
  BOOLEAN,
  DATE,
  defineEnum,
  defineInteger,
  defineObject,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from '../../http/schemas.js';

const MAX_SLOT_CAPACITY = 10_000;

const STATUS = defineEnum(['booked', 'cancelled', 'used', 'missed']);

const SLOT_TIME = {
  start: INSTANT,
  date: { ...DATE, description: "The store's date at start" },
  time: { ...STRING, description: "The store's time at start, as HH:mm" },
};

export const SLOT = defineObject({
  id: UUID,
  storeId: UUID,
  ...SLOT_TIME,
  capacity: INTEGER,
  booked: INTEGER,
});

export const BOOKING = defineObject({
  id: UUID,
  slotId: UUID,
  storeId: UUID,
  storeName: STRING,
  storeAddress: STRING,
  ...SLOT_TIME,
  status: STATUS,
  cancellationReason: { ...allowNull(STRING), description: 'user, queueInactive or storeClosed' },
  ticketToken: STRING,
});

export const ADMISSION = defineObject({ id: UUID, status: STATUS, ...SLOT_TIME });

export const QUEUE_SETTINGS_INPUT = defineObject(
  { active: BOOLEAN },
  { slotCapacity: allowNull(defineInteger(1, MAX_SLOT_CAPACITY)) },
);

export const QUEUE_SETTINGS = defineObject({
  id: UUID,
  storeCode: STRING,
  active: BOOLEAN,
  slotCapacity: allowNull(INTEGER),
});
