import { RECIPE_LIMITS } from '@bilberry/domain';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton, Text, TextField } from '../../../components';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { limitLength, validateIngredientName, validateQuantity } from './draft';
import { useStyles } from './styles';

/** A column of the row. It is too narrow for its error message, which the row shows instead. */
function Cell({ controller, ...props }) {
  const { ref, value, onChange, onBlur } = controller.field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      isInvalid={controller.fieldState.invalid}
      autoCapitalize="none"
      {...props}
    />
  );
}

export function IngredientRow({ index, isRemovable, onRemove, onLinesEntered }) {
  const styles = useStyles();
  const { setFocus } = useFormContext();
  const path = `ingredients.${index}`;
  const label = `ingredient ${index + 1}`;

  const quantity = useController({
    name: `${path}.quantity`,
    rules: { validate: validateQuantity },
  });
  const unit = useController({
    name: `${path}.unit`,
    rules: { maxLength: limitLength(RECIPE_LIMITS.unitLength) },
  });
  const name = useController({
    name: `${path}.name`,
    rules: {
      maxLength: limitLength(RECIPE_LIMITS.ingredientNameLength),
      validate: (text, draft) => validateIngredientName(draft.ingredients, index),
    },
  });
  const error = quantity.fieldState.error ?? unit.fieldState.error ?? name.fieldState.error;
  useAnnouncement(error?.message);

  return (
    <>
      <View style={styles.ingredientRow}>
        <View style={[styles.ingredientInputs, styles.flexible]}>
          <Cell
            controller={quantity}
            aria-label={`Quantity of ${label}`}
            keyboardType="numbers-and-punctuation"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus(`${path}.unit`)}
            style={styles.amountColumn}
            inputStyle={styles.cellInput}
          />
          <Cell
            controller={unit}
            aria-label={`Unit of ${label}`}
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus(`${path}.name`)}
            style={styles.amountColumn}
            inputStyle={styles.cellInput}
          />
          {/* A single-line input would drop the line breaks of a pasted list. */}
          <Cell
            controller={name}
            aria-label={`Name of ${label}`}
            multiline
            numberOfLines={1}
            onChangeText={(text) =>
              text.includes('\n') ? onLinesEntered(text) : name.field.onChange(text)
            }
            style={styles.flexible}
            inputStyle={[styles.cellInput, styles.nameInput]}
          />
        </View>
        <IconButton
          icon="close"
          label={`Remove ${label}`}
          color="onSurfaceVariant"
          disabled={!isRemovable}
          onPress={onRemove}
        />
      </View>
      {error && (
        <Text role="alert" variant="caption" color="error">
          {error.message}
        </Text>
      )}
    </>
  );
}
