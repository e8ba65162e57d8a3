import { useNavigation } from '@react-navigation/native';
import { useConfirmation, useToast } from '../../../components';
import { ignoreNotFoundError } from '../../../utils/http/errors';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useDeleteCookbookMutation, useSetRecipeSavedMutation } from '../api';

export function useCookbookActions(cookbook) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [setRecipeSaved] = useSetRecipeSavedMutation();
  const [deleteCookbook] = useDeleteCookbookMutation();

  function setSaved(recipe, isSaved) {
    return setRecipeSaved({ cookbookId: cookbook.id, recipeId: recipe.id, isSaved }).unwrap();
  }

  const restoration = useSubmission((recipe) => setSaved(recipe, true));
  const removal = useSubmission(async (recipe) => {
    await setSaved(recipe, false);
    showToast({
      message: `Removed ${recipe.title}`,
      action: { label: 'Undo', onPress: () => restoration.submit(recipe) },
    });
  });
  const deletion = useSubmission(async () => {
    await deleteCookbook(cookbook.id).unwrap().catch(ignoreNotFoundError);
    if (navigation.isFocused()) navigation.goBack();
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this cookbook?',
      message: `“${cookbook.name}” will be deleted. Recipes that you wrote stay under Mine.`,
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deletion.submit();
  }

  return {
    requests: [removal, restoration, deletion],
    isDeleting: deletion.isPending,
    confirmDeletion,
    removeRecipe: removal.submit,
  };
}
