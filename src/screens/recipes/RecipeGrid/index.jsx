import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { QueryList } from '../../../components';
import { RecipeCard } from './RecipeCard';
import { useStyles } from './styles';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

/** A QueryList of recipe cards. With `onRemove`, each card has a button that passes its recipe. */
export function RecipeGrid({ recipes, onRemove, ...props }) {
  const styles = useStyles();
  const columnCount = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE ? 1 : 2;

  const renderRecipe = useCallback(
    ({ item }) => (
      <View style={columnCount > 1 && styles.cell}>
        <RecipeCard recipe={item} onRemove={onRemove} />
      </View>
    ),
    [columnCount, onRemove, styles],
  );

  return (
    <QueryList
      key={columnCount}
      items={recipes}
      renderItem={renderRecipe}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      {...props}
    />
  );
}
