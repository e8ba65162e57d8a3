import { SessionEffects } from './SessionEffects';
import { SignIn } from './SignIn';

export const authFeature = {
  routes: [{ name: 'SignIn', path: 'sign-in', component: SignIn }],
  Effects: SessionEffects,
};
