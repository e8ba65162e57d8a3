import { addCalendarDays, getStoreDateTime, QUEUE_SLOT_MINUTES } from '@bilberry/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { EmptyState, Notice, SegmentedControl } from '../../../components';
import { useNow } from '../../../utils/hooks/useNow';
import { useBookings } from '../api';
import { formatSlotStart } from '../formatting';
import { SlotGrid } from './SlotGrid';

const DAY_OPTIONS = [
  {
    value: 0,
    label: 'Today',
    emptyState: { title: 'No times left today', hint: "Have a look at tomorrow's times." },
  },
  {
    value: 1,
    label: 'Tomorrow',
    emptyState: { title: 'Closed tomorrow', hint: 'Times open for booking a day ahead.' },
  },
];

function DayNotice({ booking }) {
  const navigation = useNavigation();
  if (!booking) {
    return (
      <Notice
        message={`Choose when you'll arrive. Your ticket works for ${QUEUE_SLOT_MINUTES} minutes from that time.`}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon="ticket-outline"
      message={`You're booked for ${formatSlotStart(booking)}.`}
      action={{
        label: 'Show ticket',
        onPress: () => navigation.replace('Bookings', { bookingId: booking.id }),
      }}
    />
  );
}

export function SlotPicker({ store, slots, selectedSlotId, onSelect }) {
  const today = getStoreDateTime(store, useNow()).date;
  const [dayOffset, setDayOffset] = useState(slots[0]?.date > today ? 1 : 0);
  const date = addCalendarDays(today, dayOffset);
  const daySlots = slots.filter((slot) => slot.date === date);
  const dayBooking = useBookings().data?.items.find(
    (booking) =>
      booking.storeId === store.id && booking.date === date && booking.status === 'booked',
  );

  return (
    <>
      <SegmentedControl options={DAY_OPTIONS} value={dayOffset} onChange={setDayOffset} />
      {daySlots.length > 0 ? (
        <>
          <DayNotice booking={dayBooking} />
          <SlotGrid slots={daySlots} selectedSlotId={selectedSlotId} onSelect={onSelect} />
        </>
      ) : (
        <EmptyState icon="moon-outline" {...DAY_OPTIONS[dayOffset].emptyState} />
      )}
    </>
  );
}
