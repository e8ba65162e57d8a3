import { View } from 'react-native';
import { Badge, Card, Text } from '../../../components';
import { formatTag } from '../../../utils/formatting';
import { MatchBadge } from '../MatchBadge';
import { RecipePhoto } from '../RecipePhoto';
import { useStyles } from './styles';

export function Overview({ recipe, matchedCount }) {
  const styles = useStyles();
  return (
    <Card isFlush>
      {recipe.photoUrl && <RecipePhoto recipe={recipe} label={recipe.title} style={styles.photo} />}
      <View style={styles.overview}>
        <Text variant="title">{recipe.title}</Text>
        {(matchedCount > 0 || recipe.tags.length > 0) && (
          <View style={styles.badges}>
            <MatchBadge matchedCount={matchedCount} ingredientCount={recipe.ingredients.length} />
            {recipe.tags.map((tag) => (
              <Badge key={tag} label={formatTag(tag)} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
