import { getRemainingCapacity } from '@bilberry/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, EmptyState, QueryFallback, Screen, useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useStore } from '../../stores/useStore';
import { useCreateBookingMutation, useQueueSlots } from '../api';
import { formatSlotStart } from '../formatting';
import { SlotPicker } from './SlotPicker';

function SlotsFallback({ query }) {
  const navigation = useNavigation();
  if (!query.error?.isRetryable) return <QueryFallback query={query} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Booking needs a connection"
      hint="Any ticket you have already booked works without one."
      action={{ label: 'My bookings', onPress: () => navigation.navigate('Bookings') }}
    />
  );
}

export function QueueBooking({ navigation, route }) {
  const { storeId } = route.params;
  const { generateUuid, haptics } = useServices();
  const showToast = useToast();
  const storeQuery = useStore(storeId);
  const slotsQuery = useQueueSlots(storeId);
  const [createBooking] = useCreateBookingMutation();
  // The request body. Its id lasts as long as the selection, so a retry cannot book twice.
  const [draft, setDraft] = useState(null);

  const store = storeQuery.data;
  const slots = slotsQuery.currentData?.items;
  const selectedSlot = slots?.find(
    (slot) => slot.id === draft?.slotId && getRemainingCapacity(slot) > 0,
  );

  const submission = useSubmission(async (body) => {
    const booking = await createBooking(body).unwrap();
    haptics.signalSuccess();
    showToast({ message: `Booked for ${formatSlotStart(booking)}` });
    if (navigation.isFocused()) navigation.replace('Bookings', { bookingId: booking.id });
  });

  function selectSlot(slotId) {
    submission.clearError();
    if (slotId !== draft?.slotId) setDraft({ id: generateUuid(), slotId });
  }

  if (slotsQuery.error?.code === 'QUEUE_INACTIVE') {
    return (
      <Screen title="Book entry" subtitle={store?.name}>
        <EmptyState
          icon="walk-outline"
          title="No booking needed"
          hint="This store has no queue right now. Just walk in during opening hours."
          action={{
            label: 'See opening hours',
            onPress: () => navigation.popTo('StoreDetail', { storeId }),
          }}
        />
      </Screen>
    );
  }

  const isLoaded = Boolean(store && slots);
  const bookButton = (
    <Button
      label={selectedSlot ? `Book ${formatSlotStart(selectedSlot)}` : 'Choose a time'}
      disabled={!selectedSlot}
      isPending={submission.isPending}
      onPress={() => submission.submit(draft)}
    />
  );

  return (
    <Screen
      title="Book entry"
      subtitle={store?.name}
      requests={[submission, slotsQuery, storeQuery]}
      onRefresh={slotsQuery.refetch}
      footer={isLoaded && bookButton}
    >
      {isLoaded ? (
        <SlotPicker
          store={store}
          slots={slots}
          selectedSlotId={selectedSlot?.id}
          onSelect={selectSlot}
        />
      ) : (
        <SlotsFallback query={slots ? storeQuery : slotsQuery} />
      )}
    </Screen>
  );
}
