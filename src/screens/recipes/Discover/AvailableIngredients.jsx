import { ChipGroup, SectionTitle } from '../../../components';
import { AvailableChips, SuggestionChips } from './IngredientChips';
import { useIngredientSuggestions } from './useIngredientSuggestions';

const INLINE_SUGGESTION_COUNT = 6;

export function AvailableIngredients({ onAdd }) {
  const { purchasedNames, commonNames } = useIngredientSuggestions();
  return (
    <>
      <SectionTitle title="What I have" action={{ label: 'Add', onPress: onAdd }} />
      <ChipGroup isScrollable>
        <AvailableChips />
        <SuggestionChips
          names={[...purchasedNames, ...commonNames].slice(0, INLINE_SUGGESTION_COUNT)}
        />
      </ChipGroup>
    </>
  );
}
