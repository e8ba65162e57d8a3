import { getRemainingCapacity } from '@bilberry/domain';
import { useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { formatClockTime, formatNumber } from '../../../utils/formatting';
import { useStyles } from './styles';

const DAY_PARTS = [
  { title: 'Early morning', from: '00:00', to: '06:00' },
  { title: 'Morning', from: '06:00', to: '12:00' },
  { title: 'Afternoon', from: '12:00', to: '17:00' },
  { title: 'Evening', from: '17:00', to: '24:00' },
];
const LOW_CAPACITY = 3;
const LARGE_FONT_SCALE = 1.2;

function SlotButton({ slot, isSelected, onSelect }) {
  const styles = useStyles();
  const remainingCapacity = getRemainingCapacity(slot);
  const isFull = remainingCapacity === 0;
  const time = formatClockTime(slot.time);
  const availability = isFull ? 'Full' : `${formatNumber(remainingCapacity)} left`;
  const availabilityColor =
    !isFull && remainingCapacity <= LOW_CAPACITY ? 'warning' : 'onSurfaceVariant';
  return (
    <Touchable
      role="radio"
      aria-label={`${time}, ${availability}`}
      aria-checked={isSelected}
      disabled={isFull}
      onPress={() => onSelect(slot.id)}
      style={[styles.slot, isFull && styles.fullSlot, isSelected && styles.selectedSlot]}
    >
      <Text variant="strong" color={isSelected ? 'onPrimary' : 'heading'} isCentered>
        {time}
      </Text>
      <Text variant="small" color={isSelected ? 'onPrimary' : availabilityColor} isCentered>
        {availability}
      </Text>
    </Touchable>
  );
}

/** The `slots` of one day, under a heading for each part of the day. */
export function SlotGrid({ slots, selectedSlotId, onSelect }) {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const sections = DAY_PARTS.map(({ title, from, to }) => ({
    title,
    slots: slots.filter(({ time }) => time >= from && time < to),
  })).filter((section) => section.slots.length > 0);

  return sections.map((section) => (
    <View key={section.title} style={styles.section}>
      <Text role="heading" variant="overline">
        {section.title}
      </Text>
      <View style={styles.grid}>
        {section.slots.map((slot) => (
          <View key={slot.id} style={[styles.cell, hasLargeText && styles.wideCell]}>
            <SlotButton slot={slot} isSelected={slot.id === selectedSlotId} onSelect={onSelect} />
          </View>
        ))}
      </View>
    </View>
  ));
}
