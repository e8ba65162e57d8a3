import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card, IconButton, Text } from '../../../components';
import { MatchBadge } from '../MatchBadge';
import { RecipePhoto } from '../RecipePhoto';
import { useStyles } from './styles';

export const RecipeCard = memo(function RecipeCard({ recipe, onRemove }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <Card
        isFlush
        style={styles.card}
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      >
        <RecipePhoto recipe={recipe} style={styles.photo} />
        <View style={styles.details}>
          <Text variant="strong" numberOfLines={2}>
            {recipe.title}
          </Text>
          <Text variant="caption">Serves {recipe.servings}</Text>
          <MatchBadge matchedCount={recipe.matchedCount} ingredientCount={recipe.ingredientCount} />
        </View>
      </Card>
      {onRemove && (
        <IconButton
          icon="close"
          label={`Remove ${recipe.title}`}
          onPress={() => onRemove(recipe)}
          style={styles.removeButton}
        />
      )}
    </View>
  );
});
