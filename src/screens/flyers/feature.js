import { FlyerViewer } from './FlyerViewer';
import { Offers } from './Offers';

export const flyersFeature = {
  routes: [
    {
      name: 'FlyerViewer',
      path: 'flyers/:flyerId',
      component: FlyerViewer,
      // From iOS 26 a swipe anywhere goes back by default, which conflicts with turning pages.
      options: { fullScreenGestureEnabled: false },
    },
    { name: 'Offers', path: 'offers', component: Offers },
  ],
};
