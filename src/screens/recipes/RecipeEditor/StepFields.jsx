import { RECIPE_LIMITS } from '@bilberry/domain';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button, FormField, IconButton, SectionTitle, Text } from '../../../components';
import { EMPTY_STEP, limitLength, validateStep } from './draft';
import { useStyles } from './styles';

export function StepFields() {
  const styles = useStyles();
  const { fields, append, remove, swap } = useFieldArray({ name: 'steps' });

  function renderStep(field, index) {
    const stepNumber = index + 1;
    const rules = {
      maxLength: limitLength(RECIPE_LIMITS.stepLength),
      validate: (text, draft) => validateStep(draft.steps, index),
    };
    return (
      <View key={field.id}>
        <View style={[styles.row, styles.stepHeader]}>
          <Text variant="label" style={styles.flexible}>
            Step {stepNumber}
          </Text>
          <IconButton
            icon="arrow-up"
            label={`Move step ${stepNumber} up`}
            disabled={index === 0}
            onPress={() => swap(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move step ${stepNumber} down`}
            disabled={stepNumber === fields.length}
            onPress={() => swap(index, index + 1)}
          />
          <IconButton
            icon="close"
            label={`Remove step ${stepNumber}`}
            color="onSurfaceVariant"
            disabled={fields.length === 1}
            onPress={() => remove(index)}
          />
        </View>
        <FormField
          name={`steps.${index}.text`}
          rules={rules}
          aria-label={`Step ${stepNumber}`}
          multiline
        />
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <SectionTitle title="Steps" />
      {fields.map(renderStep)}
      <Button
        label="Add step"
        icon="add"
        variant="outlined"
        disabled={fields.length >= RECIPE_LIMITS.stepCount}
        onPress={() => append(EMPTY_STEP)}
      />
    </View>
  );
}
