import { canCancelBooking, getBookingStatus, isTicketValid } from '@bilberry/domain';
import { View } from 'react-native';
import { Badge, Button, QrCode, Text, TitledCard, useConfirmation } from '../../../components';
import { formatCalendarDate } from '../../../utils/formatting';
import { useFullBrightness } from '../../../utils/hooks/useFullBrightness';
import { formatSlotRange, formatSlotStart } from '../formatting';
import { useStyles } from './styles';

function describeTicketStatus(booking, now) {
  if (isTicketValid(booking, now)) return { label: 'Go in now', tone: 'success' };
  if (getBookingStatus(booking, now) === 'missed') return { label: 'Time passed', tone: 'warning' };
  return { label: 'Booked', tone: 'primary' };
}

/** `cancellation` is the submission that cancels a booking by its id. */
export function Ticket({ booking, now, cancellation }) {
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  useFullBrightness();

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this booking?',
      message: `Your ticket for ${booking.storeName} on ${formatSlotStart(booking)} will stop working.`,
      icon: 'ticket-outline',
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await cancellation.submit(booking.id);
  }

  return (
    <TitledCard title={booking.storeName} icon="ticket-outline">
      <View style={styles.ticketSummary}>
        <View style={styles.ticketTexts}>
          <Text variant="overline">{formatCalendarDate(booking.date, 'weekdayDayMonth')}</Text>
          <Text variant="headline">{formatSlotRange(booking)}</Text>
          <Text variant="caption">{booking.storeAddress}</Text>
        </View>
        <Badge {...describeTicketStatus(booking, now)} />
      </View>
      <QrCode value={booking.ticketToken} label="Entry ticket QR code" />
      <Text variant="caption" isCentered>
        Show this at the entrance during your time. It works without a connection.
      </Text>
      {canCancelBooking(booking, now) && (
        <Button
          label="Cancel booking"
          variant="dangerOutlined"
          isPending={cancellation.isPending}
          onPress={confirmCancellation}
        />
      )}
    </TitledCard>
  );
}
