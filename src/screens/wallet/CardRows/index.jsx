import { Fragment } from 'react';
import { View } from 'react-native';
import { Badge, Divider, Icon, IconTile, Text, Touchable } from '../../../components';
import { formatCardExpiry, formatCardName } from '../formatting';
import { useStyles } from './styles';

function CardRow({ card, onPress }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon="card-outline" tone={card.isExpired ? 'error' : 'primary'} />
      <View style={styles.texts}>
        <Text variant="strong">{formatCardName(card)}</Text>
        <View style={styles.details}>
          {card.isExpired ? (
            <Badge label={formatCardExpiry(card)} tone="error" />
          ) : (
            <Text variant="caption">{formatCardExpiry(card)}</Text>
          )}
          {card.isDefault && <Badge label="Default" tone="success" />}
          {card.isLoyaltyLinked && <Badge label="Loyalty-linked" />}
        </View>
      </View>
      <Icon name="chevron-forward" color="onSurfaceVariant" />
    </Touchable>
  );
}

/** The rows of a flush Card, one per saved card. */
export function CardRows({ cards, onSelect }) {
  return cards.map((card, index) => (
    <Fragment key={card.id}>
      {index > 0 && <Divider />}
      <CardRow card={card} onPress={() => onSelect(card)} />
    </Fragment>
  ));
}
