import { View } from 'react-native';
import { BrandGradient, Icon, Logo, Text } from '../../../components';
import { formatCardExpiry, formatCardName } from '../formatting';
import { useStyles } from './styles';

export function CardFace({ card }) {
  const styles = useStyles();
  return (
    <BrandGradient
      accessible
      role="img"
      aria-label={`Default card: ${formatCardName(card)}`}
      style={styles.face}
    >
      <View style={styles.circle} />
      <View style={styles.faceRow}>
        <Text variant="title" color="onBrand" style={styles.brand}>
          {card.brand}
        </Text>
        {card.isLoyaltyLinked ? <Logo size={32} /> : <Icon name="card" size={32} color="onBrand" />}
      </View>
      <Text variant="headline" color="onBrand" style={styles.digits}>
        •••• •••• {card.last4}
      </Text>
      <View style={styles.faceRow}>
        <Text variant="label" color="onBrand">
          {formatCardExpiry(card)}
        </Text>
        <Text variant="label" color="onBrand">
          Default card
        </Text>
      </View>
    </BrandGradient>
  );
}
