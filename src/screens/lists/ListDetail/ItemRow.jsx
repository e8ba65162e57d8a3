import { memo, useCallback } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Badge, CardSegment, Icon, Text, Touchable } from '../../../components';
import { formatCount } from '../../../utils/formatting';
import { ItemImage } from '../ItemImage';
import { PriceBadge } from './PriceBadge';
import { useStyles } from './styles';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const SWIPE_THRESHOLD = 96;
// Wider than any screen, which leaves a drag to the right to the system's back gesture.
const RIGHT_DRAG_OFFSET = 10_000;

const joinPhrases = (...phrases) => phrases.filter(Boolean).join(' · ');

function DeleteAction() {
  return (
    <View aria-hidden style={useStyles().deleteAction}>
      <Icon name="trash-outline" size={22} color="onPrimary" />
    </View>
  );
}

const renderDeleteAction = () => <DeleteAction />;

function ItemTexts({ item, details, status }) {
  const styles = useStyles();
  return (
    <View style={styles.fill}>
      <Text variant="strong" numberOfLines={4} style={item.done && styles.doneText}>
        {item.text}
      </Text>
      {details !== '' && <Text variant="caption">{details}</Text>}
      {status && (
        <Text variant="caption" {...(item.isOverLimit ? { color: 'error' } : { numberOfLines: 1 })}>
          {status}
        </Text>
      )}
    </View>
  );
}

/** Tap to tick, tap the quantity or hold to edit, and swipe left to delete. */
export const ItemRow = memo(function ItemRow({
  item,
  status,
  promotion,
  candidateCount,
  isUnsynced,
  isFirst,
  isLast,
  actions,
  onEdit,
}) {
  const styles = useStyles();
  const deleteItem = useCallback(() => actions.deleteItems([item]), [actions, item]);
  const chosenOfferLabel = !item.productId && promotion?.label !== item.text && promotion?.label;
  const details = joinPhrases(chosenOfferLabel, item.note);
  const offerHint = promotion || candidateCount > 0 ? ', see offers' : '';

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Swipeable
        renderRightActions={renderDeleteAction}
        rightThreshold={SWIPE_THRESHOLD}
        dragOffsetFromLeftEdge={RIGHT_DRAG_OFFSET}
        onSwipeableWillOpen={deleteItem}
        childrenContainerStyle={styles.row}
      >
        <Touchable
          role="checkbox"
          aria-checked={item.done}
          aria-label={item.text}
          accessibilityHint={joinPhrases(details, status)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={deleteItem}
          onPress={() => actions.toggleItemDone(item)}
          onLongPress={() => onEdit(item)}
          style={styles.rowToggle}
        >
          <Icon
            name={item.done ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={item.done ? 'success' : 'outline'}
          />
          <ItemImage url={item.imageUrl ?? promotion?.imageUrl} />
          <ItemTexts item={item} details={details} status={status} />
        </Touchable>
        <Touchable
          aria-label={`Edit ${item.text}, quantity ${item.qty}${offerHint}`}
          onPress={() => onEdit(item)}
          style={styles.rowDetails}
        >
          {promotion && <PriceBadge price={promotion.price} />}
          {!promotion && candidateCount > 0 && (
            <Badge label={formatCount(candidateCount, 'offer')} style={styles.badge} />
          )}
          {isUnsynced && <Icon name="cloud-upload-outline" color="warning" />}
          <Text variant="strong" color="onSurfaceVariant">
            ×{item.qty}
          </Text>
        </Touchable>
      </Swipeable>
    </CardSegment>
  );
});
