import { normalizeText, RECIPE_LIMITS } from '@bilberry/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ChipGroup,
  FormField,
  FormModal,
  IconButton,
  SectionTitle,
} from '../../../components';
import {
  ingredientAdded,
  ingredientsCleared,
  selectAvailableIngredients,
} from '../availableIngredientsSlice';
import { AvailableChips, SuggestionChips } from './IngredientChips';
import { useIngredientSuggestions } from './useIngredientSuggestions';

const { availableIngredientCount: MAX_COUNT, availableIngredientLength: MAX_LENGTH } =
  RECIPE_LIMITS;

function splitNames(text) {
  return text
    .split(',')
    .map((name) => name.trim())
    .filter(Boolean);
}

function validateNames(names, availableCount) {
  if (names.some((name) => normalizeText(name) === '')) return 'Type its name, like carrots.';
  if (names.some((name) => name.length > MAX_LENGTH))
    return `Use up to ${MAX_LENGTH} characters for each ingredient.`;
  return (
    availableCount + names.length <= MAX_COUNT || `You can list up to ${MAX_COUNT} ingredients.`
  );
}

function SuggestionSection({ title, names, onAdded }) {
  if (names.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ChipGroup>
        <SuggestionChips names={names} onAdded={onAdded} />
      </ChipGroup>
    </>
  );
}

export function IngredientModal({ onClose }) {
  const dispatch = useDispatch();
  const availableCount = useSelector(selectAvailableIngredients).length;
  const { control, handleSubmit, reset } = useForm({ defaultValues: { text: '' } });
  const { purchasedNames, commonNames } = useIngredientSuggestions(
    useWatch({ control, name: 'text' }),
  );

  function addTypedNames({ text }) {
    for (const name of splitNames(text)) dispatch(ingredientAdded(name));
    reset();
  }

  const submitText = handleSubmit(addTypedNames);
  const submitAndClose = handleSubmit((values) => {
    addTypedNames(values);
    onClose();
  });

  return (
    <FormModal
      title="What I have"
      onClose={onClose}
      footer={<Button label="Show recipes" onPress={submitAndClose} />}
    >
      <FormField
        control={control}
        name="text"
        rules={{ validate: (text) => validateNames(splitNames(text), availableCount) }}
        label="Ingredient"
        placeholder="Leeks, rice, feta"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        trailing={<IconButton icon="add" label="Add ingredient" onPress={submitText} />}
      />
      {availableCount > 0 && (
        <>
          <SectionTitle
            title={`In my kitchen (${availableCount} of ${MAX_COUNT})`}
            action={{ label: 'Clear', onPress: () => dispatch(ingredientsCleared()) }}
          />
          <ChipGroup>
            <AvailableChips />
          </ChipGroup>
        </>
      )}
      <SuggestionSection title="Bought this week" names={purchasedNames} onAdded={reset} />
      <SuggestionSection title="Suggestions" names={commonNames} onAdded={reset} />
    </FormModal>
  );
}
