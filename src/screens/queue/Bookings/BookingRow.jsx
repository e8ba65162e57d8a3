import { useNavigation } from '@react-navigation/native';
import { CardSegment, SettingsRow } from '../../../components';
import { formatSlotStart } from '../formatting';

const STATUS_DISPLAYS = {
  booked: { icon: 'qr-code-outline', label: 'Booked · tap to show the ticket' },
  used: { icon: 'checkmark-circle-outline', label: 'Used' },
  missed: { icon: 'time-outline', label: 'Missed' },
  cancelled: { icon: 'close-circle-outline', label: 'Cancelled' },
};

const CANCELLATION_LABELS = {
  queueInactive: 'Cancelled · no booking needed any more',
  storeClosed: 'Cancelled · the store is closed then',
};

/** An active booking opens its ticket. Any other opens its store, where the user can book again. */
export function BookingRow({ booking, isFirst, isLast, onShowTicket }) {
  const navigation = useNavigation();
  const { icon, label } = STATUS_DISPLAYS[booking.status];

  function openBooking() {
    if (booking.status === 'booked') onShowTicket(booking.id);
    else navigation.navigate('StoreDetail', { storeId: booking.storeId });
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SettingsRow
        icon={icon}
        title={booking.storeName}
        hint={`${formatSlotStart(booking)}\n${CANCELLATION_LABELS[booking.cancellationReason] ?? label}`}
        onPress={openBooking}
      />
    </CardSegment>
  );
}
