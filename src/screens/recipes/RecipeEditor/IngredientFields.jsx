import { RECIPE_LIMITS } from '@bilberry/domain';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Button, SectionTitle, Text } from '../../../components';
import { EMPTY_INGREDIENT, splitIngredientRows } from './draft';
import { IngredientRow } from './IngredientRow';
import { MAX_COLUMN_FONT_SCALE, useStyles } from './styles';

const HEADING_PROPS = { variant: 'label', maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE };

export function IngredientFields() {
  const styles = useStyles();
  const { getValues, setValue } = useFormContext();
  const { fields, insert, remove } = useFieldArray({ name: 'ingredients' });

  /** Fills rows from `index` with the lines of `text`. A final line break starts an empty row. */
  function insertLines(index, text) {
    const [firstRow, ...newRows] = splitIngredientRows(text, getValues(`ingredients.${index}`));
    setValue(`ingredients.${index}`, firstRow, { shouldDirty: true, shouldValidate: true });
    if (text.endsWith('\n') && firstRow.name !== '') newRows.push(EMPTY_INGREDIENT);
    insert(index + 1, newRows, { focusName: `ingredients.${index + newRows.length}.name` });
  }

  return (
    <View style={styles.section}>
      <SectionTitle title="Ingredients" />
      <Text variant="caption">Paste a list into a name and each line gets its own row.</Text>
      <View aria-hidden style={styles.ingredientInputs}>
        <Text {...HEADING_PROPS} style={styles.amountColumn}>
          Quantity
        </Text>
        <Text {...HEADING_PROPS} style={styles.amountColumn}>
          Unit
        </Text>
        <Text {...HEADING_PROPS}>Name</Text>
      </View>
      {fields.map((field, index) => (
        <IngredientRow
          key={field.id}
          index={index}
          isRemovable={fields.length > 1}
          onRemove={() => remove(index)}
          onLinesEntered={(text) => insertLines(index, text)}
        />
      ))}
      <Button
        label="Add ingredient"
        icon="add"
        variant="outlined"
        disabled={fields.length >= RECIPE_LIMITS.ingredientCount}
        onPress={() => insert(fields.length, EMPTY_INGREDIENT)}
      />
    </View>
  );
}
