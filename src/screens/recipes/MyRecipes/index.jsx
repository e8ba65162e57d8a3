import { containsWordPrefixes } from '@bilberry/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState, IconButton, RequestBanner, SearchField } from '../../../components';
import { selectIsSignedIn } from '../../../utils/session/slice';
import { SignInPrompt } from '../../auth/SignInPrompt';
import { RecipeGrid } from '../RecipeGrid';
import { useSectionStyles } from '../sectionStyles';
import { SIGN_IN_PROMPTS } from '../signInPrompts';
import { useRecipeLibrary } from '../useRecipeLibrary';
import { useStyles } from './styles';

export function MyRecipes({ navigation }) {
  const styles = useStyles();
  const sectionStyles = useSectionStyles();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { recipes, query } = useRecipeLibrary();
  const [searchText, setSearchText] = useState('');
  if (!isSignedIn) return <SignInPrompt {...SIGN_IN_PROMPTS.recipes} />;

  const openEditor = () => navigation.navigate('RecipeEditor');
  const personalRecipes = recipes?.filter((recipe) => recipe.source === 'user');
  const hasRecipes = personalRecipes?.length > 0;

  const toolbar = (
    <View style={styles.toolbar}>
      <SearchField
        placeholder="Search my recipes"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <IconButton icon="add" label="Write a recipe" variant="filled" onPress={openEditor} />
    </View>
  );
  const emptyState = hasRecipes ? (
    <EmptyState icon="search-outline" title="No recipes found" hint="Try another word." />
  ) : (
    <EmptyState
      icon="create-outline"
      title="Write your first recipe"
      hint="Family favourites stay here, and only you can see them."
      action={{ label: 'Write a recipe', onPress: openEditor }}
    />
  );

  return (
    <>
      <RequestBanner requests={[query]} style={sectionStyles.banner} />
      <RecipeGrid
        query={query}
        recipes={personalRecipes?.filter(({ title }) => containsWordPrefixes(title, searchText))}
        ListHeaderComponent={hasRecipes ? toolbar : null}
        emptyState={emptyState}
        contentContainerStyle={sectionStyles.content}
      />
    </>
  );
}
