import { AddToList } from './AddToList';
import { JoinList } from './JoinList';
import { ListDetail } from './ListDetail';
import { ListEffects } from './ListEffects';
import { ListOptions } from './ListOptions';
import { Lists } from './Lists';
import { Scanner } from './Scanner';
import { limitListCache, listCacheSlice } from './store/cacheSlice';
import { LIST_LISTENERS } from './store/listeners';
import { pendingListsSlice } from './store/pendingSlice';
import { restorePendingLists } from './store/pendingStorage';
import { listSyncSlice } from './store/syncSlice';

const signInPrompt = {
  title: 'Lists',
  icon: 'list-outline',
  hint: 'Make shopping lists and share them with family and friends.',
};

export const listsFeature = {
  tab: { name: 'Lists', path: 'lists', icon: 'list', component: Lists, signInPrompt },
  routes: [
    { name: 'ListDetail', path: 'lists/:listId', component: ListDetail, signInPrompt },
    { name: 'ListOptions', component: ListOptions, signInPrompt },
    { name: 'Scanner', component: Scanner, signInPrompt, hidesCardButton: true },
    {
      name: 'AddToList',
      component: AddToList,
      signInPrompt: { ...signInPrompt, title: 'Add to a list' },
    },
    {
      name: 'JoinList',
      path: 'invites/:code?',
      component: JoinList,
      signInPrompt: {
        title: 'Join a list',
        icon: 'people-outline',
        hint: 'You have been invited to a shopping list. Sign in and you will join it.',
      },
    },
  ],
  slices: [pendingListsSlice, listSyncSlice],
  persistedSlices: [{ slice: listCacheSlice, limitState: limitListCache }],
  restoreState: restorePendingLists,
  listeners: LIST_LISTENERS,
  Effects: ListEffects,
};
