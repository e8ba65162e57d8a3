import { memo } from 'react';
import { View } from 'react-native';
import { CardSegment, IconButton, RemoteImage, Text, Touchable } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { describePromotion, formatValidity } from '../formatting';
import { PromotionPrice } from '../PromotionPrice';
import { useAddToList } from '../useAddToList';
import { useStyles } from './styles';

/** A segment of a card. `onOpen` receives the id of `promotion`. */
export const PromotionRow = memo(function PromotionRow({
  promotion,
  today,
  isFirst,
  isLast,
  onOpen,
}) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const addToList = useAddToList();
  const validity = formatValidity(promotion, today);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${describePromotion(promotion, formatMoney)}. ${validity}`}
          onPress={() => onOpen(promotion.id)}
          style={styles.summary}
        >
          <RemoteImage
            url={promotion.imageUrl}
            size="thumbnail"
            contentFit="contain"
            fallbackIcon="pricetag-outline"
            style={styles.image}
          />
          <View style={styles.texts}>
            <Text variant="strong" numberOfLines={2}>
              {promotion.label}
            </Text>
            <PromotionPrice promotion={promotion} variant="strong" />
            <Text variant="small">{validity}</Text>
          </View>
        </Touchable>
        <IconButton
          icon="add"
          label={`Add ${promotion.label} to a list`}
          onPress={() => addToList(promotion)}
          style={styles.addButton}
        />
      </View>
    </CardSegment>
  );
});
