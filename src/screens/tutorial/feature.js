import { tutorialSlice } from './slice';
import { Tutorial } from './Tutorial';
import { TutorialEffects } from './TutorialEffects';

export const tutorialFeature = {
  routes: [
    {
      name: 'Tutorial',
      path: 'tutorial',
      component: Tutorial,
      // The back gesture of iOS would conflict with swiping to the previous card.
      options: { animation: 'fade', gestureEnabled: false },
    },
  ],
  persistedSlices: [{ slice: tutorialSlice }],
  Effects: TutorialEffects,
};
