import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, EmptyState, QueryList, RequestBanner } from '../../../components';
import { selectIsSignedIn } from '../../../utils/session/slice';
import { SignInPrompt } from '../../auth/SignInPrompt';
import { NewCookbookModal } from '../NewCookbookModal';
import { useSectionStyles } from '../sectionStyles';
import { SIGN_IN_PROMPTS } from '../signInPrompts';
import { getCookbookRecipes, useRecipeLibrary } from '../useRecipeLibrary';
import { CookbookCard } from './CookbookCard';

export function Cookbooks() {
  const sectionStyles = useSectionStyles();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { cookbooks, recipes, query } = useRecipeLibrary();
  const [isModalOpen, setIsModalOpen] = useState(false);
  if (!isSignedIn) return <SignInPrompt {...SIGN_IN_PROMPTS.cookbooks} />;

  const creation = { label: 'New cookbook', icon: 'add', onPress: () => setIsModalOpen(true) };
  return (
    <>
      <RequestBanner requests={[query]} style={sectionStyles.banner} />
      <QueryList
        query={query}
        items={cookbooks}
        renderItem={({ item }) => (
          <CookbookCard cookbook={item} recipes={getCookbookRecipes(item, recipes)} />
        )}
        ListHeaderComponent={
          cookbooks?.length > 0 ? <Button variant="outlined" {...creation} /> : null
        }
        emptyState={
          <EmptyState
            icon="book-outline"
            title="Create your first cookbook"
            hint="Keep your favourite recipes together, and open them even without a signal."
            action={creation}
          />
        }
        contentContainerStyle={sectionStyles.content}
      />
      {isModalOpen && <NewCookbookModal onClose={() => setIsModalOpen(false)} />}
    </>
  );
}
