import { OnlineShop } from './OnlineShop';

export const orderingFeature = {
  routes: [
    {
      name: 'OnlineShop',
      path: 'shop',
      component: OnlineShop,
      signInPrompt: {
        title: 'Shop online',
        icon: 'bag-handle-outline',
        hint: 'Order groceries to pick up in store or have delivered.',
      },
    },
  ],
};
