import { BrandGradient, Card, Logo, Text } from '../../../components';
import { Barcode } from '../Barcode';
import { useStyles } from './styles';

export function CardFace({ cardNumber, holderName }) {
  const styles = useStyles();
  return (
    <Card isFlush>
      <BrandGradient style={styles.faceHeader}>
        <Logo size={34} />
        <Text variant="subtitle" color="onBrand">
          Bilberry
        </Text>
        <Text color="onBrand" numberOfLines={1} style={styles.holderName}>
          {holderName}
        </Text>
      </BrandGradient>
      <Barcode digits={cardNumber} label="Loyalty card barcode" />
    </Card>
  );
}
