import { getShoppingName } from '@bilberry/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ButtonRow, IconButton, Screen } from '../../../components';
import { useKeepAwake } from '../../../utils/hooks/useKeepAwake';
import { Ingredients } from './Ingredients';
import { Method } from './Method';
import { Overview } from './Overview';
import { SaveButton } from './SaveButton';
import { useIngredientRows } from './useIngredientRows';

export function RecipeScreen({ recipe, query }) {
  const navigation = useNavigation();
  const [servings, setServings] = useState(recipe.servings);
  const rows = useIngredientRows(recipe, servings);
  const isPersonal = recipe.source === 'user';
  useKeepAwake();

  function openAddToList() {
    const items = rows.map(({ name, amount, isAvailable }) => ({
      text: getShoppingName(name),
      note: [amount, `for ${recipe.title}`].filter(Boolean).join(' · '),
      isSelected: !isAvailable,
    }));
    navigation.navigate('AddToList', { items });
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit recipe"
      variant="onBrand"
      onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })}
    />
  );
  const footer = (
    <ButtonRow>
      <SaveButton recipeId={recipe.id} />
      <Button label="Add to list" icon="list-outline" onPress={openAddToList} />
    </ButtonRow>
  );

  return (
    <Screen
      title={recipe.title}
      subtitle={isPersonal ? 'Your recipe' : 'Bilberry recipe'}
      actions={isPersonal && editButton}
      requests={[query]}
      onRefresh={query.refetch}
      footer={footer}
    >
      <Overview recipe={recipe} matchedCount={rows.filter((row) => row.isAvailable).length} />
      <Ingredients rows={rows} servings={servings} onServingsChange={setServings} />
      <Method recipe={recipe} />
    </Screen>
  );
}
