import { View } from 'react-native';
import { BrandGradient } from '../../atoms/BrandGradient/BrandGradient';
import { Card } from '../../atoms/Card/Card';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

export function TitledCard({ title, icon, isFlush, children }) {
  const styles = useStyles();
  return (
    <Card isFlush>
      <BrandGradient style={styles.header}>
        <Icon name={icon} color="onBrand" />
        <Text role="heading" variant="strong" color="onBrand" style={styles.title}>
          {title}
        </Text>
      </BrandGradient>
      <View style={!isFlush && styles.body}>{children}</View>
    </Card>
  );
}
