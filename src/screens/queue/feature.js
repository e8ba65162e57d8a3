import { createInvalidationListener } from '../../utils/socket/listeners';
import { Bookings } from './Bookings';
import { QueueBooking } from './QueueBooking';

export const queueFeature = {
  routes: [
    {
      name: 'QueueBooking',
      path: 'stores/:storeId/queue',
      component: QueueBooking,
      signInPrompt: {
        title: 'Book entry',
        icon: 'ticket-outline',
        hint: 'Choose a time and skip the queue at the entrance.',
      },
    },
    {
      name: 'Bookings',
      path: 'bookings',
      component: Bookings,
      signInPrompt: {
        title: 'My bookings',
        icon: 'ticket-outline',
        hint: 'Your entry tickets for busy stores are kept here.',
      },
    },
  ],
  listeners: [createInvalidationListener('bookings:changed', ['Queue'])],
};
