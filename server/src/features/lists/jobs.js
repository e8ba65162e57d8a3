import { DELETED_ITEM_RETENTION_DAYS } from '@bilberry/domain';
import { subHours } from 'date-fns/subHours';
import { purgeDeletedItems } from './itemQueries.js';
import { deleteExpiredInvites } from './sharingQueries.js';

export async function purgeListData({ db, clock }) {
  await purgeDeletedItems(db, subHours(clock.now(), DELETED_ITEM_RETENTION_DAYS * 24));
  await deleteExpiredInvites(db, clock.now());
}
