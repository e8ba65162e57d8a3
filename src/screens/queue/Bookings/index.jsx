import { getBookingStatus, getSlotEnd } from '@bilberry/domain';
import { useState } from 'react';
import { EmptyState, Notice, QueryList, Screen, SectionTitle, useToast } from '../../../components';
import { useNow } from '../../../utils/hooks/useNow';
import { useSubmission } from '../../../utils/http/useSubmission';
import { openTab } from '../../../utils/navigation';
import { useBookings, useCancelBookingMutation } from '../api';
import { BookingRow } from './BookingRow';
import { useStyles } from './styles';
import { Ticket } from './Ticket';

/**
 * Returns the booking whose QR code is shown: only one, so that the scanner cannot read the wrong
 * ticket. The server's status decides which may be shown, because the phone's clock may be wrong.
 */
function chooseTicket(bookings, selectedBookingId, now) {
  const tickets = bookings
    .filter((booking) => booking.status === 'booked')
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  return (
    tickets.find((booking) => booking.id === selectedBookingId) ??
    tickets.find((booking) => getBookingStatus(booking, now) === 'booked') ??
    tickets.at(-1)
  );
}

export function Bookings({ navigation, route }) {
  const styles = useStyles();
  const showToast = useToast();
  const now = useNow(5000);
  const query = useBookings();
  const [selectedBookingId, setSelectedBookingId] = useState(route.params?.bookingId);
  const [cancelBooking] = useCancelBookingMutation();
  const cancellation = useSubmission(async (bookingId) => {
    await cancelBooking(bookingId).unwrap();
    showToast({ message: 'Your booking is cancelled' });
  });

  const bookings = query.data?.items ?? [];
  const ticket = chooseTicket(bookings, selectedBookingId, now);
  const otherBookings = bookings.filter((booking) => booking !== ticket);
  const isAdmitted = bookings.some(
    ({ status, start }) => status === 'used' && now < getSlotEnd(start),
  );

  const header = (
    <>
      {isAdmitted && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message="You're in. Enjoy your shop."
        />
      )}
      {ticket ? (
        <Ticket booking={ticket} now={now} cancellation={cancellation} />
      ) : (
        <EmptyState
          icon="ticket-outline"
          title="No upcoming bookings"
          hint="When a store is busy, you can book a time to skip the queue."
          action={{ label: 'Find a store', onPress: () => openTab(navigation, 'Stores') }}
        />
      )}
      {otherBookings.length > 0 && (
        <SectionTitle title={ticket ? 'Other bookings' : 'Earlier bookings'} />
      )}
    </>
  );

  return (
    <Screen title="My bookings" requests={[cancellation, query]} isScrollable={false}>
      <QueryList
        // A newly selected ticket starts at the top of the list.
        key={selectedBookingId}
        query={query}
        items={query.data && otherBookings}
        renderItem={({ item, index }) => (
          <BookingRow
            booking={item}
            isFirst={index === 0}
            isLast={index === otherBookings.length - 1}
            onShowTicket={setSelectedBookingId}
          />
        )}
        ListHeaderComponent={query.data && header}
        ListHeaderComponentStyle={[styles.header, bookings.length === 0 && styles.emptyHeader]}
        isSegmented
      />
    </Screen>
  );
}
