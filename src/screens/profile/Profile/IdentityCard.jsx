import { View } from 'react-native';
import { BrandGradient, Card, Icon, IconButton, Text } from '../../../components';
import { formatInstant } from '../../../utils/formatting';
import { useStyles } from './styles';

export function IdentityCard({ user, onEditName }) {
  const styles = useStyles();
  const [initial] = Array.from(user.displayName.toUpperCase());
  return (
    <Card style={styles.identity}>
      <BrandGradient aria-hidden style={styles.avatar}>
        {initial ? (
          <Text variant="headline" color="onBrand" allowFontScaling={false}>
            {initial}
          </Text>
        ) : (
          <Icon name="person" color="onBrand" />
        )}
      </BrandGradient>
      <View style={styles.texts}>
        <Text variant="subtitle" numberOfLines={2}>
          {user.displayName || 'Add your name'}
        </Text>
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <Text variant="caption">Joined {formatInstant(user.createdAt, 'monthYear')}</Text>
      </View>
      <IconButton icon="create-outline" label="Change your name" onPress={onEditName} />
    </Card>
  );
}
