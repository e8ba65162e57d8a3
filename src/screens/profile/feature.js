import { isSessionEnd } from '../../utils/session/slice';
import { DeleteAccount } from './DeleteAccount';
import { Profile } from './Profile';

const signInPrompt = {
  title: 'Profile',
  icon: 'person-outline',
  hint: 'Keep your tastes, your favourite store and your card in one place.',
};

const exportCleanupListener = {
  matcher: isSessionEnd,
  effect: (action, { extra: { sharing } }) => sharing.deleteSharedFiles(),
};

export const profileFeature = {
  routes: [
    { name: 'Profile', path: 'profile', component: Profile, signInPrompt },
    { name: 'DeleteAccount', component: DeleteAccount, signInPrompt, hidesCardButton: true },
  ],
  listeners: [exportCleanupListener],
};
