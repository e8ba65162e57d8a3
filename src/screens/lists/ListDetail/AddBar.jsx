import { MAX_ITEM_TEXT_LENGTH } from '@bilberry/domain';
import { View } from 'react-native';
import { IconButton, TextField } from '../../../components';
import { useStyles } from './styles';

export function AddBar({ text, onChangeText, onAdd, onScan }) {
  const styles = useStyles();
  const hasText = text.trim() !== '';
  const addText = () => onAdd({ text });
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear text"
      color="onSurfaceVariant"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <View style={styles.addBar}>
      <TextField
        icon="add"
        aria-label="Add an item"
        placeholder="Add an item"
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_ITEM_TEXT_LENGTH}
        returnKeyType="done"
        submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
        // react-native-web reads only this older form of `submitBehavior`.
        blurOnSubmit={!hasText}
        onSubmitEditing={addText}
        trailing={hasText && clearButton}
        style={styles.fill}
      />
      {hasText ? (
        <IconButton variant="filled" icon="arrow-up" label="Add" onPress={addText} />
      ) : (
        <IconButton
          variant="filled"
          icon="barcode-outline"
          label="Scan a barcode"
          onPress={onScan}
        />
      )}
    </View>
  );
}
