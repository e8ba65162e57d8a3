import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, TEST_USER } from '../../../testing';

const CREATION_TIME = '2027-01-10T10:00:00.000Z';

export const SYNC_ROUTE = 'POST /lists/list-1/sync';

const MEMBERS = [
  { userId: TEST_USER.id, displayName: 'Anna', role: 'owner', joinedAt: CREATION_TIME },
  { userId: 'user-2', displayName: 'Marco', role: 'editor', joinedAt: CREATION_TIME },
];

/** Returns an item as the server sends it, with `text` as its id. */
export function buildItem(text, fields) {
  return {
    id: text,
    text,
    qty: 1,
    note: '',
    done: false,
    deleted: false,
    productId: null,
    promotionId: null,
    ean: null,
    updatedBy: TEST_USER.id,
    createdAt: CREATION_TIME,
    updatedAt: CREATION_TIME,
    ...fields,
  };
}

/** Returns the routes of a server that has the list "Weekly shop" and accepts every change. */
export function buildListRoutes(initialItems = []) {
  const list = {
    id: 'list-1',
    name: 'Weekly shop',
    ownerId: TEST_USER.id,
    members: MEMBERS,
    version: 1,
  };
  const itemsById = new Map(initialItems.map((item) => [item.id, item]));

  function handleSync({ data: { version, changes } }) {
    if (changes.length > 0) list.version += 1;
    if (version === list.version) return null;
    for (const change of changes)
      itemsById.set(change.id, { ...itemsById.get(change.id), ...change });
    const items = [...itemsById.values()].filter((item) => !item.deleted);
    return { ...list, items, rejectedChanges: [], serverTime: new Date().toISOString() };
  }

  return { 'GET /lists': () => ({ items: [list] }), [SYNC_ROUTE]: handleSync };
}

/** Opens "Weekly shop" with `items`. `options` are those of `renderApp`. */
export async function renderList(items, options = {}) {
  const routes = { ...buildListRoutes(items), ...options.routes };
  const app = await renderApp({ path: '/lists/list-1', ...options, routes });
  await screen.findByLabelText('Add an item');
  await advanceTime(0);
  return app;
}

/** Returns the text of each item row, from the top. */
export function getRowTexts() {
  return screen.queryAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
}
