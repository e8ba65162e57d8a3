import { useState } from 'react';
import { Button, ButtonRow, EmptyState, QueryFallback, Screen } from '../../../components';
import { formatCount } from '../../../utils/formatting';
import { openTab } from '../../../utils/navigation';
import { useRenameCookbookMutation } from '../api';
import { CookbookNameModal } from '../CookbookNameModal';
import { RecipeGrid } from '../RecipeGrid';
import { getCookbookRecipes, useRecipeLibrary } from '../useRecipeLibrary';
import { useCookbookActions } from './useCookbookActions';

export function CookbookDetail({ navigation, route }) {
  const { cookbooks, recipes, query } = useRecipeLibrary();
  const cookbook = cookbooks?.find(({ id }) => id === route.params.cookbookId);
  const { requests, isDeleting, confirmDeletion, removeRecipe } = useCookbookActions(cookbook);
  const [renameCookbook] = useRenameCookbookMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  if (!cookbook) {
    return (
      <Screen title="Cookbook" requests={[query]}>
        {cookbooks ? (
          <EmptyState
            icon="book-outline"
            title="This cookbook is gone"
            hint="It may have been deleted on another phone."
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="dangerOutlined"
        isPending={isDeleting}
        onPress={confirmDeletion}
      />
      <Button
        label="Rename"
        icon="create-outline"
        variant="outlined"
        onPress={() => setIsRenaming(true)}
      />
    </ButtonRow>
  );
  const emptyState = (
    <EmptyState
      icon="book-outline"
      title="This cookbook is empty"
      hint="Open a recipe and tap Save to keep it here."
      action={{
        label: 'Find recipes',
        onPress: () => openTab(navigation, 'Recipes', { screen: 'Discover' }),
      }}
    />
  );

  return (
    <Screen
      title={cookbook.name}
      subtitle={formatCount(cookbook.recipeIds.length, 'recipe')}
      requests={[...requests, query]}
      isScrollable={false}
      footer={footer}
    >
      <RecipeGrid
        query={query}
        recipes={getCookbookRecipes(cookbook, recipes)}
        onRemove={removeRecipe}
        emptyState={emptyState}
      />
      {isRenaming && (
        <CookbookNameModal
          title="Rename cookbook"
          initialText={cookbook.name}
          submitLabel="Save"
          onSubmit={(name) => renameCookbook({ id: cookbook.id, name }).unwrap()}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
