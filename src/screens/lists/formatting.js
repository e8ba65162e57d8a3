import { formatCount, formatNumber } from '../../utils/formatting';

function formatListProgress({ items }) {
  if (items.length === 0) return 'No items yet';
  const openCount = items.filter((item) => !item.done).length;
  return openCount === 0 ? 'All done' : `${formatNumber(openCount)} to buy`;
}

/** Returns, for example, "3 members · 5 to buy". */
export function formatListSummary(list) {
  const memberCount = list.members.length;
  const progress = formatListProgress(list);
  return memberCount > 1 ? `${formatCount(memberCount, 'member')} · ${progress}` : progress;
}

export function formatMemberName({ displayName }) {
  return displayName || 'Someone';
}

/** Returns the text of a scanned item whose product is not known yet. */
export function formatBarcodeText(ean) {
  return `Barcode ${ean}`;
}

/** Returns why `item` was rejected or has no name yet, or undefined. */
export function describeItemProblem(item) {
  if (item.isOverLimit) return 'This list is full. Remove an item to add this one.';
  if (item.text !== formatBarcodeText(item.ean)) return undefined;
  return item.isPending ? 'Waiting to look it up' : 'Not in our catalogue';
}

/** Names the member who last changed `item`, unless that is the user or a former member. */
export function describeItemEditor(item, members, userId) {
  const editor = members.find((member) => member.userId === item.updatedBy);
  if (!editor || editor.userId === userId) return undefined;
  if (item.done) return `Ticked off by ${formatMemberName(editor)}`;
  return `${item.updatedAt === item.createdAt ? 'Added' : 'Changed'} by ${formatMemberName(editor)}`;
}
