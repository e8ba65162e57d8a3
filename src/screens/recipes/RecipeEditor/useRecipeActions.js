import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirmation, useDiscardPrompt, useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { ignoreNotFoundError } from '../../../utils/http/errors';
import { useSubmission } from '../../../utils/http/useSubmission';
import {
  useDeleteRecipeMutation,
  useDeleteRecipePhotoMutation,
  useSaveRecipeMutation,
  useUploadRecipePhotoMutation,
} from '../api';
import { serializeDraft } from './draft';

/** Returns `saveDraft(draft)`, which resolves to the recipe's id. Every attempt uses the same id. */
function useDraftSaver(recipe) {
  const { generateUuid, imagePicker } = useServices();
  const [recipeId] = useState(() => recipe?.id ?? generateUuid());
  const [saveRecipe] = useSaveRecipeMutation();
  const [uploadPhoto] = useUploadRecipePhotoMutation();
  const [deletePhoto] = useDeleteRecipePhotoMutation();

  return async function saveDraft(draft) {
    const savedRecipe = await saveRecipe({ id: recipeId, ...serializeDraft(draft) }).unwrap();
    if (draft.photoUrl && draft.photoUrl !== recipe?.photoUrl) {
      await uploadPhoto({ recipeId, bytes: await imagePicker.readPhoto(draft.photoUrl) }).unwrap();
    } else if (!draft.photoUrl && savedRecipe.photoUrl) {
      await deletePhoto(recipeId).unwrap();
    }
    return recipeId;
  };
}

/** Saves or deletes `recipe`, which is undefined if it is new, and then closes the editor. */
export function useRecipeActions(recipe, form) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const saveDraft = useDraftSaver(recipe);
  const [deleteRecipe] = useDeleteRecipeMutation();
  const allowLeaving = useDiscardPrompt(form.formState.isDirty);

  const saving = useSubmission(
    form.handleSubmit(async (draft) => {
      const recipeId = await saveDraft(draft);
      allowLeaving();
      if (navigation.isFocused()) navigation.popTo('RecipeDetail', { recipeId });
    }),
  );

  const deletion = useSubmission(async () => {
    await deleteRecipe(recipe.id).unwrap().catch(ignoreNotFoundError);
    showToast({ message: `Deleted ${recipe.title}` });
    allowLeaving();
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'RecipeDetail';
    if (navigation.isFocused()) navigation.pop(isAboveDetail ? 2 : 1);
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this recipe?',
      message: `“${recipe.title}” will be deleted for good and removed from your cookbooks.`,
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deletion.submit();
  }

  return { saving, deletion, confirmDeletion };
}
