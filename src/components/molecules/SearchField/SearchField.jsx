import { IconButton } from '../../atoms/IconButton/IconButton';
import { TextField } from '../../atoms/TextField/TextField';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ placeholder, value, onChangeText, ...props }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color="onSurfaceVariant"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      icon="search-outline"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}
