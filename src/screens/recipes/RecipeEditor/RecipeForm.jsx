import { RECIPE_LIMITS } from '@bilberry/domain';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  ChipGroup,
  FormField,
  Screen,
  SectionTitle,
  Stepper,
  Text,
} from '../../../components';
import { TagChips } from '../TagChips';
import { createDraft, limitLength, validateTitle } from './draft';
import { IngredientFields } from './IngredientFields';
import { PhotoField } from './PhotoField';
import { StepFields } from './StepFields';
import { useStyles } from './styles';
import { useDraftRecovery } from './useDraftRecovery';
import { useRecipeActions } from './useRecipeActions';

const TITLE_RULES = { validate: validateTitle, maxLength: limitLength(RECIPE_LIMITS.titleLength) };
const TIPS_RULES = { maxLength: limitLength(RECIPE_LIMITS.tipsLength) };

export function RecipeForm({ recipe }) {
  const styles = useStyles();
  const form = useForm({ defaultValues: createDraft(recipe) });
  const { saving, deletion, confirmDeletion } = useRecipeActions(recipe, form);
  useDraftRecovery(recipe?.id, form);

  const footer = (
    <ButtonRow>
      {recipe && (
        <Button
          label="Delete"
          icon="trash-outline"
          variant="dangerOutlined"
          isPending={deletion.isPending}
          onPress={confirmDeletion}
        />
      )}
      <Button label="Save recipe" isPending={saving.isPending} onPress={() => saving.submit()} />
    </ButtonRow>
  );

  return (
    <Screen
      title={recipe ? 'Edit recipe' : 'New recipe'}
      subtitle="Only you can see it"
      requests={[saving, deletion]}
      footer={footer}
    >
      <FormProvider {...form}>
        <PhotoField recipe={recipe} />
        <FormField name="title" rules={TITLE_RULES} label="Title" placeholder="Gran's apple tart" />
        <View style={styles.row}>
          <Text variant="label" style={styles.flexible}>
            Servings
          </Text>
          <Controller
            name="servings"
            render={({ field }) => (
              <Stepper
                label="servings"
                value={field.value}
                minimum={1}
                maximum={RECIPE_LIMITS.servings}
                onChange={field.onChange}
              />
            )}
          />
        </View>
        <IngredientFields />
        <StepFields />
        <FormField name="tips" rules={TIPS_RULES} label="Tips (optional)" multiline />
        <View style={styles.section}>
          <SectionTitle title="Tags" />
          <ChipGroup>
            <Controller
              name="tags"
              render={({ field }) => (
                <TagChips selectedTags={field.value} onChange={field.onChange} />
              )}
            />
          </ChipGroup>
        </View>
      </FormProvider>
    </Screen>
  );
}
