import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../../components';
import { formatCount } from '../../../utils/formatting';
import { RecipePhoto } from '../RecipePhoto';
import { useStyles } from './styles';

export function CookbookCard({ cookbook, recipes }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const coverRecipe = recipes.find((recipe) => recipe.photoUrl) ?? {};
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('CookbookDetail', { cookbookId: cookbook.id })}
    >
      <RecipePhoto recipe={coverRecipe} fallbackIcon="book-outline" style={styles.cover} />
      <View style={styles.details}>
        <Text variant="strong" numberOfLines={2}>
          {cookbook.name}
        </Text>
        <Text variant="caption">{formatCount(cookbook.recipeIds.length, 'recipe')}</Text>
      </View>
      <Icon name="chevron-forward" color="onSurfaceVariant" />
    </Card>
  );
}
