import { Home } from './Home';

export const homeFeature = { tab: { name: 'Home', path: '', icon: 'home', component: Home } };
