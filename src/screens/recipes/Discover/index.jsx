import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, ChipGroup, EmptyState, RequestBanner, SearchField } from '../../../components';
import { useDebouncedValue } from '../../../utils/hooks/useDebouncedValue';
import { selectAvailableIngredients } from '../availableIngredientsSlice';
import { RecipeGrid } from '../RecipeGrid';
import { useSectionStyles } from '../sectionStyles';
import { TagChips } from '../TagChips';
import { AvailableIngredients } from './AvailableIngredients';
import { IngredientModal } from './IngredientModal';
import { useStyles } from './styles';
import { useRecipeSearch } from './useRecipeSearch';
import { useTagFilter } from './useTagFilter';

export function Discover({ navigation }) {
  const styles = useStyles();
  const sectionStyles = useSectionStyles();
  const [searchText, setSearchText] = useState('');
  const [isModalOpen, setIsModalOpen] = useState(false);
  const { tags, selectedTags, setSelectedTags } = useTagFilter();
  const { recipes, query } = useRecipeSearch({
    q: useDebouncedValue(searchText.trim()),
    tags: selectedTags.join(','),
    ingredients: useSelector(selectAvailableIngredients).join(','),
  });

  function clearFilters() {
    setSearchText('');
    setSelectedTags([]);
  }

  const filters = (
    <View style={styles.filters}>
      <SearchField
        placeholder="Search recipes"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <AvailableIngredients onAdd={() => setIsModalOpen(true)} />
      <ChipGroup isScrollable>
        <TagChips tags={tags} selectedTags={selectedTags} onChange={setSelectedTags} />
        <Chip
          icon="options-outline"
          label="My tastes"
          onPress={() => navigation.navigate('TastePreferences')}
        />
      </ChipGroup>
    </View>
  );

  const hasFilters = searchText !== '' || selectedTags.length > 0;
  const emptyState = hasFilters ? (
    <EmptyState
      icon="search-outline"
      title="No recipes found"
      hint="Try another word or fewer filters."
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="restaurant-outline"
      title="No recipes yet"
      hint="Ours are on their way. Start with one of your own."
      action={{ label: 'Write a recipe', onPress: () => navigation.navigate('RecipeEditor') }}
    />
  );

  return (
    <>
      <RequestBanner requests={[query]} style={sectionStyles.banner} />
      <RecipeGrid
        query={query}
        recipes={recipes}
        ListHeaderComponent={filters}
        emptyState={emptyState}
        contentContainerStyle={sectionStyles.content}
      />
      {isModalOpen && <IngredientModal onClose={() => setIsModalOpen(false)} />}
    </>
  );
}
