import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, Icon, RowCard, SettingsRow } from '../../../components';
import { formatCount } from '../../../utils/formatting';
import { useSubmission } from '../../../utils/http/useSubmission';
import { selectIsSignedIn } from '../../../utils/session/slice';
import { useSetRecipeSavedMutation } from '../api';
import { NewCookbookModal } from '../NewCookbookModal';
import { useRecipeLibrary } from '../useRecipeLibrary';

function SaveModal({ cookbooks, recipeId, onClose }) {
  const [setRecipeSaved] = useSetRecipeSavedMutation();
  const update = useSubmission((cookbookId, isSaved) =>
    setRecipeSaved({ cookbookId, recipeId, isSaved }).unwrap(),
  );

  function renderCookbook({ id, name, recipeIds }) {
    const isSaved = recipeIds.includes(recipeId);
    return (
      <SettingsRow
        key={id}
        role="checkbox"
        aria-checked={isSaved}
        aria-label={name}
        icon="book-outline"
        title={name}
        hint={formatCount(recipeIds.length, 'recipe')}
        control={<Icon name={isSaved ? 'checkbox' : 'square-outline'} size={24} />}
        disabled={update.isPending}
        onPress={() => update.submit(id, !isSaved)}
      />
    );
  }

  return (
    <NewCookbookModal
      title="Save to a cookbook"
      label="New cookbook"
      isOptional={cookbooks.length > 0}
      recipeId={recipeId}
      requests={[update]}
      onClose={onClose}
    >
      {cookbooks.length > 0 && <RowCard>{cookbooks.map(renderCookbook)}</RowCard>}
    </NewCookbookModal>
  );
}

export function SaveButton({ recipeId }) {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { cookbooks = [] } = useRecipeLibrary();
  const [isModalOpen, setIsModalOpen] = useState(false);
  const isSaved = cookbooks.some((cookbook) => cookbook.recipeIds.includes(recipeId));

  return (
    <>
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        variant="outlined"
        onPress={() => (isSignedIn ? setIsModalOpen(true) : navigation.navigate('SignIn'))}
      />
      {isModalOpen && (
        <SaveModal
          cookbooks={cookbooks}
          recipeId={recipeId}
          onClose={() => setIsModalOpen(false)}
        />
      )}
    </>
  );
}
