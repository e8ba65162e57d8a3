import { MAX_ITEM_NOTE_LENGTH, MAX_ITEM_QTY, MAX_ITEM_TEXT_LENGTH } from '@bilberry/domain';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  FormField,
  FormModal,
  Stepper,
  Text,
  useDiscardConfirmation,
} from '../../../components';
import { NAME_RULES } from '../nameRules';
import { OfferChoices } from './OfferChoices';
import { useStyles } from './styles';

export function ItemEditor({ item, actions, onClose }) {
  const styles = useStyles();
  const { text, qty, note, promotionId } = item;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text, qty, note, promotionId },
  });
  const confirmClose = useDiscardConfirmation(formState.isDirty, onClose);

  // Only the edited fields are saved, which keeps what another member changed meanwhile.
  const saveItem = handleSubmit((values) => {
    const editedEntries = Object.entries(values).filter(([name, value]) => value !== item[name]);
    if (editedEntries.length > 0) actions.updateItem(item, Object.fromEntries(editedEntries));
    onClose();
  });

  function deleteItem() {
    onClose();
    actions.deleteItems([item]);
  }

  return (
    <FormModal
      title={item.productId ? item.text : 'Edit item'}
      onClose={confirmClose}
      footer={
        <ButtonRow>
          <Button label="Delete" variant="dangerOutlined" onPress={deleteItem} />
          <Button label="Save" onPress={saveItem} />
        </ButtonRow>
      }
    >
      {!item.productId && (
        <FormField
          control={control}
          name="text"
          rules={NAME_RULES}
          returnKeyType="done"
          label="Item name"
          maxLength={MAX_ITEM_TEXT_LENGTH}
        />
      )}
      <View style={styles.fieldRow}>
        <Text variant="label" style={styles.fill}>
          Quantity
        </Text>
        <Controller
          control={control}
          name="qty"
          render={({ field: { value, onChange } }) => (
            <Stepper
              label="quantity"
              value={value}
              minimum={1}
              maximum={MAX_ITEM_QTY}
              onChange={onChange}
            />
          )}
        />
      </View>
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder="Size, brand, how ripe…"
        maxLength={MAX_ITEM_NOTE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={saveItem}
      />
      <OfferChoices control={control} item={item} />
    </FormModal>
  );
}
